import { findFoodsByName } from '../catalogue/nameLookup';
import { splitWords } from '../catalogue/words';
import { languages } from '../language';
import { FOOD_FAMILIES } from './foodFamilies';
import {
  findGroupsByName,
  normalizePhrase,
  normalizePhrases,
  parseKeywords,
  type Keywords,
} from './keywords';

const ANNOTATION_SEPARATOR = /[()[\]:–—]|\s-|-\s/;

const parsedFamilies = FOOD_FAMILIES.map(({ groupNames, members, exceptions }) => ({
  groupNames: parseKeywords(groupNames),
  members: parseKeywords(members),
  exceptions: parseKeywords(exceptions),
}));

function findFamiliesByName(name: string) {
  const normalizedName = normalizePhrase(name);
  return parsedFamilies.filter(({ groupNames }) => groupNames.includes(normalizedName));
}

const findCatalogueFoods = (name: string) =>
  languages.flatMap((language) => findFoodsByName(name, language).slice(0, 1));

const isKnownFood = (name: string) =>
  [findGroupsByName, findFamiliesByName, findCatalogueFoods].some((find) => find(name).length > 0);

/** Returns the food names in a typed entry, such as "kiwi (severe)" or "kiwi makes me itch". */
export function extractFoodNames(entry: string): string[] {
  const parts = entry.split(ANNOTATION_SEPARATOR);
  const knownNames = parts.flatMap((part) =>
    isKnownFood(part) ? part : splitWords(part).filter(isKnownFood),
  );
  // The first part may be a food that no list has.
  return [...new Set([...parts.slice(0, 1), ...knownNames])];
}

/** "durazno" also yields "melocotón" and "peach", and a family's name yields its members. */
export function buildFoodKeywords(foodName: string): Keywords {
  const synonyms = findCatalogueFoods(foodName).flatMap(({ name, synonyms }) => [
    name.en,
    name.es,
    ...synonyms.en,
    ...synonyms.es,
  ]);
  const families = findFamiliesByName(foodName);
  const keywords = [
    ...normalizePhrases([foodName, ...synonyms]),
    ...families.flatMap(({ members }) => members),
  ];
  return {
    en: keywords,
    es: keywords,
    exceptions: families.flatMap(({ exceptions }) => exceptions),
    freeFromLabels: [],
  };
}
