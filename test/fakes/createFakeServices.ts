import { createHash, randomUUID } from 'node:crypto';

import { createFakeArMeasure } from './fakeArMeasure';
import { createFakeCamera } from './fakeCamera';
import { fakePackingEngine } from './fakePackingEngine';
import { createMemoryConnection, openMemoryDatabase } from './memoryDatabase';
import { createDatabase } from '../../src/shared/database/createDatabase';
import type { KeyValueStore, Services } from '../../src/shared/services/services';

export function createMemoryKeyValueStore(entries: Record<string, string> = {}): KeyValueStore {
  const values = new Map(Object.entries(entries));
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

/** An empty British phone without a store connection. Passing them again simulates a restart. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    packingEngine: fakePackingEngine,
    billing: {
      getProduct: async () => ({ status: 'unavailable' }),
      buy: async () => ({ status: 'unavailable' }),
      restore: async () => ({ status: 'unavailable' }),
      readPurchase: async () => ({ status: 'unavailable' }),
      finishPurchase: async () => undefined,
      subscribeToPurchases: () => () => undefined,
    },
    arMeasure: createFakeArMeasure(),
    ocrReader: { read: async () => [] },
    camera: createFakeCamera(),
    database: createDatabase(async () => createMemoryConnection(await openMemoryDatabase())),
    keyValueStore: createMemoryKeyValueStore(),
    crypto: {
      createUuid: randomUUID,
      computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    deviceLocale: { languageCodes: ['en'], regionCode: 'GB', currencyCode: 'EUR' },
    files: {
      pickFile: async () => null,
      openFile: (uri) => Promise.reject(new Error(`no file at uri=${uri}`)),
      shareText: async () => undefined,
      sharePdf: async () => undefined,
    },
    captureGlFrame: async () => 'data:image/jpeg;base64,',
    ...overrides,
  };
}
