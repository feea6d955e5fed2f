import { listNames, type LibraryFood } from '@mesura/core/catalogue/food';
import type { IndexedName } from '@mesura/core/catalogue/library';
import { termsOf } from '@mesura/core/catalogue/words';
import { languages } from '@mesura/core/language';
import { foldText } from '@mesura/core/text';
import { listSpanishVariants, listWordVariants, shortenBrandedName } from './nameVariants';

const ESTIMATE_SUFFIX = / \(estima(te|do)\)$/;

function listIndexedNames(food: LibraryFood): IndexedName[] {
  const { id: foodId, source } = food;
  const isTranslated = source === 'everyday' || food.name.es !== food.name.en;
  const isLanguageNeutral = !isTranslated && (source === 'branded' || source === 'product');
  const regionalNames = Object.values(food.regionalNames ?? {}).map(foldText);
  return (isTranslated ? languages : (['en'] as const)).flatMap((language) =>
    listNames(food, language).map((name, position) => ({
      foodId,
      source,
      language: isLanguageNeutral ? null : language,
      position,
      isDisplayed: position === 0 || regionalNames.includes(foldText(name)),
      terms: [...new Set(termsOf(name.replace(ESTIMATE_SUFFIX, '')))],
    })),
  );
}

/** Returns `indexedName` with each of `termLists` that differs from its own terms. */
const buildVariants = (indexedName: IndexedName, termLists: string[][]): IndexedName[] =>
  termLists
    .map((terms) => ({ ...indexedName, isDisplayed: false, terms: [...new Set(terms)] }))
    .filter(({ terms }) => terms.join() !== indexedName.terms.join());

/** Lists the names of `food`, each followed by its other wordings. */
function listNamesWithVariants(food: LibraryFood): IndexedName[] {
  const indexedNames = listIndexedNames(food);
  if (food.source === 'product') return indexedNames;
  const names = indexedNames.flatMap((indexedName) => {
    const language = indexedName.language ?? 'en';
    const name = (listNames(food, language)[indexedName.position] ?? '').replace(
      ESTIMATE_SUFFIX,
      '',
    );
    const shortNames = food.source === 'branded' ? [shortenBrandedName(name)] : [];
    return buildVariants(indexedName, [...shortNames, ...listWordVariants(name, language)]);
  });
  const buildKey = ({ language, terms }: IndexedName) => `${language} ${terms.join()}`;
  const existingKeys = new Set(indexedNames.map(buildKey));
  return [...indexedNames, ...names.filter((name) => !existingKeys.has(buildKey(name)))];
}

function listSpanishBrandedNames(food: LibraryFood): IndexedName[] {
  if (food.source !== 'branded') return [];
  return listIndexedNames(food).flatMap((name) => buildVariants(name, listSpanishVariants(food)));
}

/**
 * Lists every name in the order in which search takes its candidates: products as given, which is
 * by popularity, and other foods by the length of the name. The Spanish wordings of branded foods
 * are last, so that a query for the brand alone does not spend its candidate limit on them.
 */
export function indexNames(foods: LibraryFood[]): IndexedName[] {
  const getSortKey = ({ source, terms }: IndexedName) => (source === 'product' ? 0 : terms.length);
  return [listNamesWithVariants, listSpanishBrandedNames].flatMap((listFoodNames) =>
    foods.flatMap(listFoodNames).sort((a, b) => getSortKey(a) - getSortKey(b)),
  );
}

/** Returns the terms of `foods` in their order. Products are excluded, since their names have typos. */
export function listSpellingTerms(foods: LibraryFood[]): string[] {
  const names = foods.filter(({ source }) => source !== 'product').flatMap(listNamesWithVariants);
  return [...new Set(names.flatMap(({ terms }) => terms))];
}
