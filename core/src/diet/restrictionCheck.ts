import { findFoodsByName } from '../catalogue/nameLookup';
import type { Language } from '../language';
import { buildFoodKeywords, extractFoodNames } from './avoidedFoods';
import { CLASSES_EXCLUDED_BY_DIET, GROUPS_EXCLUDED_BY_DIET } from './foodGroups';
import {
  containsKeyword,
  findGroupsByName,
  getGroupKeywords,
  isSubstitute,
  normalizePhrase,
  normalizePhrases,
  type Keywords,
} from './keywords';
import { dietClasses, NO_RESTRICTIONS, type DietaryRestrictions } from './restrictions';

/** Its pepper is black pepper, not the vegetable. */
const SEASONING = /\bsalt(,| and| &)+ pepper\b/gi;
const CLAUSE_SEPARATOR = /[,;.:!?&+\n]| (?:and|or|with|in|on|plus|y|o|con|en|sobre) /i;

/** What a model states about an ingredient. Labels are text, because it may ignore the enums. */
interface DeclaredIngredient {
  name: string;
  generic?: string;
  allergens: string[];
  dietClass?: string;
}

function resolveRestrictions({ diet, allergens, avoidedFoods }: DietaryRestrictions) {
  const avoidedNames = avoidedFoods.flatMap(extractFoodNames);
  const groups = [
    ...GROUPS_EXCLUDED_BY_DIET[diet],
    ...allergens,
    ...avoidedNames.flatMap(findGroupsByName),
  ];
  return {
    groups,
    groupKeywords: groups.map(getGroupKeywords),
    foodKeywords: avoidedNames.map(buildFoodKeywords),
  };
}

/** Clauses are checked separately, or "almonds, milk" would match the exception "almond milk". */
function isMentioned(text: string, keywordSets: Keywords[], language: Language) {
  const clauses = normalizePhrases(
    text.replace(SEASONING, 'salt, black pepper').split(CLAUSE_SEPARATOR),
  );
  return keywordSets.some((keywords) =>
    clauses.some((clause, index) => {
      const hasTrailingLabel = keywords.freeFromLabels.includes(clauses[index + 1] ?? '');
      return !hasTrailingLabel && containsKeyword(clause, keywords, language);
    }),
  );
}

/** Checks the English name and USDA category: "dorada" yields "Sea bream" and "Fish". */
function isInCatalogueGroup(foodName: string, groupKeywords: Keywords[], language: Language) {
  if (groupKeywords.length === 0) return false;
  const [food] = findFoodsByName(foodName, language);
  if (!food) return false;
  const givenName = normalizePhrase(foodName);
  const name = normalizePhrase(food.name.en);
  const category = normalizePhrase(food.description.split(',')[0] ?? '');
  return groupKeywords.some(
    (keywords) =>
      ![givenName, name].some((phrase) => isSubstitute(phrase, keywords)) &&
      [name, category].some((phrase) => containsKeyword(phrase, keywords, 'en')),
  );
}

const matchesKeywords = (
  text: string,
  { groupKeywords, foodKeywords }: Record<'groupKeywords' | 'foodKeywords', Keywords[]>,
  language: Language,
) =>
  isMentioned(text, [...groupKeywords, ...foodKeywords], language) ||
  isInCatalogueGroup(text, groupKeywords, language);

/** Returns a predicate that is true for text that names a food excluded by `restrictions`. */
export function createRestrictionCheck(restrictions: DietaryRestrictions) {
  const excluded = resolveRestrictions(restrictions);
  return (text: string, language: Language) => matchesKeywords(text, excluded, language);
}

/** Returns a predicate that is true if an ingredient's declared labels or its names are excluded. */
export function createIngredientCheck(restrictions: DietaryRestrictions, language: Language) {
  const excluded = resolveRestrictions(restrictions);

  const isExcludedLabel = (label: string) =>
    findGroupsByName(label).some((group) => excluded.groups.includes(group)) ||
    matchesKeywords(label, excluded, language);

  function isExcludedClass(label = '') {
    const dietClass = dietClasses.find((candidate) => candidate === label);
    if (!dietClass) return isExcludedLabel(label);
    return [...CLASSES_EXCLUDED_BY_DIET[restrictions.diet], ...excluded.groups].includes(dietClass);
  }

  /** The generic name of "gluten-free pasta" may be just "pasta, cooked". */
  function hasExcludedGeneric({ name, generic = '' }: DeclaredIngredient) {
    const normalizedName = normalizePhrase(name);
    const groupKeywords = excluded.groupKeywords.filter(
      (keywords) => !isSubstitute(normalizedName, keywords),
    );
    return matchesKeywords(generic, { ...excluded, groupKeywords }, 'en');
  }

  return (ingredient: DeclaredIngredient) =>
    ingredient.allergens.some(isExcludedLabel) ||
    isExcludedClass(ingredient.dietClass) ||
    matchesKeywords(ingredient.name, excluded, language) ||
    hasExcludedGeneric(ingredient);
}

/** Returns the subset of `restrictions` that excludes a food in `text`, or undefined if none does. */
export function findConflicts(
  text: string,
  { diet, allergens, avoidedFoods }: DietaryRestrictions,
  language: Language,
): DietaryRestrictions | undefined {
  const isExcludedBy = (subset: Partial<DietaryRestrictions>) =>
    createRestrictionCheck({ ...NO_RESTRICTIONS, ...subset })(text, language);
  if (!isExcludedBy({ diet, allergens, avoidedFoods })) return undefined;
  return {
    diet: isExcludedBy({ diet }) ? diet : 'unrestricted',
    allergens: allergens.filter((allergen) => isExcludedBy({ allergens: [allergen] })),
    avoidedFoods: avoidedFoods.filter((food) => isExcludedBy({ avoidedFoods: [food] })),
  };
}
