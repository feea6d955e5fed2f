import { findFoodsByName } from '../catalogue/nameLookup';
import { termsOf } from '../catalogue/words';
import { languages, type Language } from '../language';
import { FOOD_FAMILIES } from './foodFamilies';
import {
  FALSE_COGNATES,
  GROUP_KEYWORDS,
  GROUPS_EXCLUDED_BY_DIET,
  type FoodGroup,
} from './foodGroups';
import type { DietaryRestrictions } from './restrictions';

/** Its pepper is black pepper, not the vegetable. */
const SEASONING = /\bsalt(,| and| &)+ pepper\b/gi;

/** Stems each word and pads the result with spaces, so that `includes` matches whole words. */
const normalizePhrase = (phrase: string) => ` ${termsOf(phrase).join(' ')} `;

const normalizePhrases = (phrases: string[]) =>
  phrases.map(normalizePhrase).filter((phrase) => phrase.trim() !== '');

const parseKeywords = (commaSeparated = '') => normalizePhrases(commaSeparated.split(','));

export function listExcludedGroups({
  diet,
  allergens,
  avoidedFoods,
}: DietaryRestrictions): FoodGroup[] {
  const avoidedPhrases = normalizePhrases(avoidedFoods);
  const typedGroups = (Object.keys(GROUP_KEYWORDS) as FoodGroup[]).filter((group) =>
    parseKeywords(GROUP_KEYWORDS[group].groupNames).some((name) => avoidedPhrases.includes(name)),
  );
  return [...GROUPS_EXCLUDED_BY_DIET[diet], ...allergens, ...typedGroups];
}

function parseGroupKeywords(group: FoodGroup) {
  const { en, es, exceptions } = GROUP_KEYWORDS[group];
  const listKeywords = (language: Language) => {
    const falseCognates = parseKeywords(FALSE_COGNATES[language]);
    return parseKeywords(`${en},${es}`).filter((keyword) => !falseCognates.includes(keyword));
  };
  return { en: listKeywords('en'), es: listKeywords('es'), exceptions: parseKeywords(exceptions) };
}

type ParsedKeywords = ReturnType<typeof parseGroupKeywords>;

const keywordCache: Partial<Record<FoodGroup, ParsedKeywords>> = {};
const getGroupKeywords = (group: FoodGroup) => (keywordCache[group] ??= parseGroupKeywords(group));

function mentionsGroup(normalizedText: string, keywords: ParsedKeywords, language: Language) {
  let remainingText = normalizedText;
  for (const exception of keywords.exceptions)
    remainingText = remainingText.replaceAll(exception, ' ');
  return keywords[language].some((keyword) => remainingText.includes(keyword));
}

/** "durazno" also yields "melocotón" and "peach". */
function listSynonyms(foodName: string): string[] {
  const foods = languages.flatMap((language) => findFoodsByName(foodName, language).slice(0, 1));
  return [
    foodName,
    ...foods.flatMap(({ name, synonyms }) => [name.en, name.es, ...synonyms.en, ...synonyms.es]),
  ];
}

const parsedFamilies = FOOD_FAMILIES.map(({ groupNames, members, exceptions }) => ({
  groupNames: parseKeywords(groupNames),
  members: parseKeywords(members),
  exceptions: parseKeywords(exceptions),
}));

/** The synonyms of `foodName` and the members of each family that it names. */
function parseAvoidedFood(foodName: string): ParsedKeywords {
  const names = normalizePhrases(listSynonyms(foodName));
  const families = parsedFamilies.filter(({ groupNames }) =>
    groupNames.includes(normalizePhrase(foodName)),
  );
  const keywords = [...names, ...families.flatMap(({ members }) => members)];
  return {
    en: keywords,
    es: keywords,
    exceptions: families.flatMap(({ exceptions }) => exceptions),
  };
}

/** The English name and USDA category of a catalogue food: "dorada" yields "Sea bream" and "Fish". */
function listCataloguePhrases(foodName: string, language: Language): string[] {
  const [food] = findFoodsByName(foodName, language);
  return food ? normalizePhrases([food.name.en, food.description.split(',')[0] ?? '']) : [];
}

/** Returns a predicate that is true for text that names a food excluded by `restrictions`. */
export function createRestrictionCheck(restrictions: DietaryRestrictions) {
  const excludedGroups = listExcludedGroups(restrictions).map(getGroupKeywords);
  const excludedKeywords = [...excludedGroups, ...restrictions.avoidedFoods.map(parseAvoidedFood)];

  function isExcludedInCatalogue(foodName: string, language: Language) {
    const normalizedName = normalizePhrase(foodName);
    const phrases = listCataloguePhrases(foodName, language);
    return excludedGroups
      .filter(({ exceptions }) => !exceptions.some((phrase) => normalizedName.includes(phrase)))
      .some((group) => phrases.some((phrase) => mentionsGroup(phrase, group, 'en')));
  }

  return (text: string, language: Language) => {
    // Clauses are checked separately, or "almonds, milk" would match the exception "almond milk".
    const clauses = text
      .replace(SEASONING, 'salt, black pepper')
      .split(/[,;.]| (?:and|with|in|y|con|en) /i);
    return (
      normalizePhrases(clauses).some((clause) =>
        excludedKeywords.some((keywords) => mentionsGroup(clause, keywords, language)),
      ) || isExcludedInCatalogue(text, language)
    );
  };
}
