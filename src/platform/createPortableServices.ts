import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { openSqliteConnection } from './openSqliteConnection';
import { createDatabase } from '../shared/database/createDatabase';
import type { Services } from '../shared/services/services';

/** The services that Expo's own libraries provide on every platform. */
export function createPortableServices() {
  const locales = getLocales();
  return {
    database: createDatabase(openSqliteConnection),
    keyValueStore: AsyncStorage,
    crypto: {
      createUuid: randomUUID,
      computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    },
    deviceLocale: {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      regionCode: locales[0].regionCode,
      currencyCode: locales[0].currencyCode,
    },
  } satisfies Partial<Services>;
}
