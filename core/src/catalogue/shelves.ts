import type { Language } from '../language';
import { packedDescription, unpackFood, type CatalogueFood } from './food';
import packed from './foods.generated.json';
import { createMatcher } from './matcher';

export function lazy<Value>(create: () => Value) {
  let value: Value | undefined;
  return () => (value ??= create());
}

export const namesIn = (language: Language, { name, synonyms }: CatalogueFood) => [
  name[language],
  ...synonyms[language],
];

/** The foods with short names in both languages, the commoner of two namesakes first. */
export const everydayFoods = lazy(() => packed.everyday.map(unpackFood));

const everydayMatcherIn = (language: Language) =>
  lazy(() => createMatcher(everydayFoods(), (food) => namesIn(language, food)));

export const everydayMatcher = { en: everydayMatcherIn('en'), es: everydayMatcherIn('es') };

/** The rest of USDA's foods, which stay packed until one is wanted. */
export const otherFoods = () => packed.others;
export const otherMatcher = lazy(() =>
  createMatcher(otherFoods(), (food) => [packedDescription(food)]),
);
