import type { Language } from '@mesura/core/language';
import { en } from '../../app/src/locales/en';
import { es } from '../../app/src/locales/es';
import { CITATIONS } from '../../app/src/pages/sources/citations';

const PLACEHOLDER = /{{.*?}}/;
const RAW_KEY = /^([a-z]\w*[:.])+[a-z]\w*$/i;
const UNFILLED_VALUE = /{{|}}|\$t\(|\b(undefined|null|NaN)\b|\[object |Invalid date/;
/** Components join several strings into one label with these. */
const SEGMENT_SEPARATOR = /[,.:] | · /;

/** A citation stays in the language of the cited page. */
const CITATION_TEXTS = new Set(
  Object.values(CITATIONS).flatMap(({ title, publisher }) => [title, publisher]),
);

const listTemplates = (resource: object | string): string[] =>
  typeof resource === 'string' ? [resource] : Object.values(resource).flatMap(listTemplates);

const escapeRegExp = (text: string) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

const toPatternSource = (template: string) =>
  `^${template.split(PLACEHOLDER).map(escapeRegExp).join('.+')}$`;

const hasLiteralWord = (template: string) =>
  template.split(PLACEHOLDER).some((literal) => /\p{L}{2}/u.test(literal));

/** Creates a predicate for the strings of `locale` that `otherLocale` words differently. */
function createLocaleMatcher(locale: object, otherLocale: object) {
  const otherSources = new Set(listTemplates(otherLocale).map(toPatternSource));
  const patterns = listTemplates(locale)
    .filter(hasLiteralWord)
    .map(toPatternSource)
    .filter((source) => !otherSources.has(source))
    .map((source) => new RegExp(source));
  return (text: string) => patterns.some((pattern) => pattern.test(text));
}

const isEnglishString = createLocaleMatcher(en, es);
const isSpanishString = createLocaleMatcher(es, en);

const hasEnglishString = (text: string) =>
  !isSpanishString(text) && [text, ...text.split(SEGMENT_SEPARATOR)].some(isEnglishString);

/**
 * Returns the `texts` that are a raw translation key or hold an unfilled value and, unless
 * `language` is English, those that match a string of the English locale.
 */
export const findUntranslatedTexts = (texts: string[], language: Language) =>
  [...new Set(texts)].filter(
    (text) =>
      RAW_KEY.test(text) ||
      UNFILLED_VALUE.test(text) ||
      (language !== 'en' && !CITATION_TEXTS.has(text) && hasEnglishString(text)),
  );
