import type { Language } from '../language';
import { unpackFood, type CatalogueFood } from './food';
import { everydayFoods, everydayMatcher, otherFoods, otherMatcher } from './shelves';

const MIN_LENGTH_FOR_OTHERS = 3;

export function catalogueFood(id: string): CatalogueFood | undefined {
  const everyday = everydayFoods().find((food) => food.id === id);
  if (everyday) return everyday;
  const other = otherFoods().find((food) => food.startsWith(`${id}|`));
  return other ? unpackFood(other) : undefined;
}

/** Everyday foods first, by their names in either language, then the rest of USDA's. */
export function searchCatalogue(query: string, language: Language, limit = 20): CatalogueFood[] {
  const own = everydayMatcher[language]().search(query, limit);
  const everyday =
    own.length > 0 ? own : everydayMatcher[language === 'en' ? 'es' : 'en']().search(query, limit);
  // USDA's descriptions are English, so in Spanish they are a last resort.
  const room = language === 'en' || everyday.length === 0 ? limit - everyday.length : 0;
  if (room === 0 || query.trim().length < MIN_LENGTH_FOR_OTHERS) return everyday;
  return [...everyday, ...otherMatcher().search(query, room).map(unpackFood)];
}

/** Builds the indexes, so that a screen can do it on opening and no keystroke has to. */
export function prepareCatalogue() {
  everydayMatcher.en();
  everydayMatcher.es();
  otherMatcher();
}
