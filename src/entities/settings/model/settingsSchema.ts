import { z } from 'zod';

import { createIntegerSchema, currencySchema } from '../../../shared/database/fieldSchemas';
import { LANGUAGES } from '../../../shared/i18n/translator';
import type { DeviceLocale } from '../../../shared/services/services';
import { BULGE_RANGE_MM, LENGTH_UNITS, WEIGHT_UNITS } from '../../../shared/units/units';

export const settingsSchema = z.object({
  version: z.literal(1),
  lengthUnit: z.enum(LENGTH_UNITS),
  weightUnit: z.enum(WEIGHT_UNITS),
  currency: currencySchema,
  defaultBulgeMm: createIntegerSchema(BULGE_RANGE_MM),
  /** null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings({ regionCode, currencyCode }: DeviceLocale): Settings {
  const isImperial = regionCode === 'US';
  return {
    version: 1,
    lengthUnit: isImperial ? 'in' : 'mm',
    weightUnit: isImperial ? 'lb' : 'kg',
    currency: currencyCode ?? (isImperial ? 'USD' : 'EUR'),
    defaultBulgeMm: 5,
    language: null,
  };
}

/** The app's language with the device's region, such as "de-AT". */
export function getLocale(settings: Settings, { languageCodes, regionCode }: DeviceLocale): string {
  const deviceLanguage = languageCodes.find((code) => LANGUAGES.some((known) => known === code));
  const language = settings.language ?? deviceLanguage ?? 'en';
  return regionCode ? `${language}-${regionCode}` : language;
}
