import type { Language } from '@mesura/core/language';
import { createInstance } from 'i18next';
// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The Spanish is model-labelled. Its types come from the English, so a missing key fails to compile. */
export function createTranslator(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, es },
    initAsync: false,
    // React Native draws text, never markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
