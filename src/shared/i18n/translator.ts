// Hermes has no Intl.PluralRules, which i18next selects plural forms with.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import { de } from './locales/de';
import { en, type Catalog } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

export const LANGUAGES = ['en', 'de', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The `t` function, for code outside components. */
export type Translate = TFunction;

/** `locale` is a language with an optional region, such as "de-AT". */
export function createTranslator(locale: string): i18n {
  const translator = createInstance();
  void translator.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en }, de: { translation: de }, es: { translation: es } },
    initAsync: false,
    // Users' text stays as typed: React renders it as text, and the report escapes its own HTML.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return translator;
}
