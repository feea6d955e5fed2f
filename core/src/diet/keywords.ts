import { termsOf } from '../catalogue/words';
import type { Language } from '../language';
import { FALSE_COGNATES, FREE_FROM_LABELS, GROUP_KEYWORDS, type FoodGroup } from './foodGroups';

/** Every phrase is normalised. */
export interface Keywords extends Record<Language, string[]> {
  exceptions: string[];
  freeFromLabels: string[];
}

const NEGATIONS = ['no', 'non', 'not'];

/** Stems each word and pads the result with spaces, so that `includes` matches whole words. */
export const normalizePhrase = (phrase: string) => ` ${termsOf(phrase).join(' ')} `;

export const normalizePhrases = (phrases: string[]) =>
  phrases.map(normalizePhrase).filter((phrase) => phrase.trim() !== '');

export const parseKeywords = (commaSeparated = '') => normalizePhrases(commaSeparated.split(','));

function parseGroupKeywords(group: FoodGroup) {
  const { groupNames, en, es, exceptions } = GROUP_KEYWORDS[group];
  const listKeywords = (language: Language) => {
    const falseCognates = parseKeywords(FALSE_COGNATES[language]);
    return parseKeywords(`${en},${es}`).filter((keyword) => !falseCognates.includes(keyword));
  };
  return {
    groupNames: parseKeywords(groupNames),
    en: listKeywords('en'),
    es: listKeywords('es'),
    exceptions: parseKeywords(exceptions),
    freeFromLabels: parseKeywords(FREE_FROM_LABELS[group]),
  };
}

const keywordCache: Partial<Record<FoodGroup, ReturnType<typeof parseGroupKeywords>>> = {};
export const getGroupKeywords = (group: FoodGroup) =>
  (keywordCache[group] ??= parseGroupKeywords(group));

/** "lactose" yields `milk`, and "seafood" yields `fish` and `shellfish`. */
export function findGroupsByName(name: string) {
  const normalizedName = normalizePhrase(name);
  return (Object.keys(GROUP_KEYWORDS) as FoodGroup[]).filter((group) =>
    getGroupKeywords(group).groupNames.includes(normalizedName),
  );
}

const hasFreeFromLabel = (normalizedText: string, { freeFromLabels }: Keywords) =>
  freeFromLabels.some(
    (label) =>
      normalizedText.includes(label) &&
      !NEGATIONS.some((negation) => normalizedText.includes(` ${negation}${label}`)),
  );

/** True for a food that replaces one of the group, such as "oat milk" or "vegan sausage". */
export const isSubstitute = (normalizedName: string, keywords: Keywords) =>
  hasFreeFromLabel(normalizedName, keywords) ||
  keywords.exceptions.some((exception) => normalizedName.includes(exception));

export function containsKeyword(normalizedText: string, keywords: Keywords, language: Language) {
  if (hasFreeFromLabel(normalizedText, keywords)) return false;
  let remainingText = normalizedText;
  for (const exception of keywords.exceptions)
    remainingText = remainingText.replaceAll(exception, ' ');
  return keywords[language].some((keyword) => remainingText.includes(keyword));
}
