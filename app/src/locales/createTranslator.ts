import type { Language } from '@mesura/core/language';
import { createInstance, type i18n as Translator, type PostProcessorModule } from 'i18next';
// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import { en } from './en';
import { es } from './es';
import { esMX } from './esMX';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** With an interpolated 12-hour time, corrects "a las 1:05 p.m.." to "a la 1:05 p.m." */
const spanishTimeGrammar: PostProcessorModule = {
  type: 'postProcessor',
  name: 'spanishTimeGrammar',
  process: (text) =>
    text.replace(/\blas (?=1:\d\d\u00a0)/g, 'la ').replace(/(\u00a0[ap]\.m\.)\./g, '$1'),
};

const selectSpanish = (regionCode?: string | null) => (regionCode === 'MX' ? esMX : es);

/** The Spanish is model-labelled. Its types come from the English, so a missing key fails to compile. */
export function createTranslator(language: Language, regionCode?: string | null) {
  const i18n = createInstance().use(spanishTimeGrammar);
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    // Copied, because `addResourceBundle` writes into this object.
    resources: { en, es: { ...selectSpanish(regionCode) } },
    initAsync: false,
    postProcess: spanishTimeGrammar.name,
    // React Native draws text, never markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function setTranslatorRegion(i18n: Translator, regionCode?: string | null) {
  for (const [namespace, resources] of Object.entries(selectSpanish(regionCode))) {
    i18n.addResourceBundle('es', namespace, resources);
  }
  // react-i18next re-renders on `languageChanged`, which adding a bundle does not emit.
  void i18n.changeLanguage(i18n.language);
}
