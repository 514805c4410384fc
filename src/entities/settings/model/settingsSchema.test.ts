import { createDefaultSettings, getLocale } from './settingsSchema';

const american = { languageCodes: ['en'], regionCode: 'US', currencyCode: 'USD' };
const swiss = { languageCodes: ['fr', 'de'], regionCode: 'CH', currencyCode: 'CHF' };

test('a device in the US starts with inches and pounds', () => {
  expect(createDefaultSettings(american)).toMatchObject({ lengthUnit: 'in', weightUnit: 'lb' });
});

test("a device elsewhere starts metric, in its region's currency", () => {
  expect(createDefaultSettings(swiss)).toMatchObject({
    lengthUnit: 'mm',
    weightUnit: 'kg',
    currency: 'CHF',
  });
});

test("the locale takes the device's first supported language", () => {
  expect(getLocale(createDefaultSettings(swiss), swiss)).toBe('de-CH');
});

test("a chosen language wins over the device's", () => {
  expect(getLocale({ ...createDefaultSettings(american), language: 'es' }, american)).toBe('es-US');
});
