import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { createTranslator } from './translator';

function listPlaceholders(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{\w+/g))].map((name) => `${prefix}${key} ${name}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test.each([
  ['de', de],
  ['es', es],
])('the %s catalog uses the same placeholders as English', (_language, catalog) => {
  expect(listPlaceholders(catalog).sort()).toEqual(listPlaceholders(en).sort());
});

test('selects the plural form and number format of the locale', () => {
  const { t } = createTranslator('de-DE');
  expect([1, 1200].map((count) => t('common.unitCount', { count }))).toEqual([
    '1 Packstück',
    '1.200 Packstücke',
  ]);
});

test("does not interpret placeholders or markup in the user's text", () => {
  const { t } = createTranslator('en');
  expect(t('common.moreActionsFor', { name: '<b>$t(common.ok) $&' })).toBe(
    'More actions for <b>$t(common.ok) $&',
  );
});
