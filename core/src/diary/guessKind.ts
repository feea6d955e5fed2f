import { everydayMatcher } from '../catalogue/foodTables';
import { termsOf } from '../catalogue/words';
import type { FoodKind } from '../foodKinds';
import type { Language } from '../language';

/** Returns the kind of the everyday food that matches `name`, or else its first indexed term. */
export function guessKind(name: string, language: Language): FoodKind | undefined {
  const matcher = everydayMatcher[language]();
  const firstIndexedTerm = termsOf(name).find(matcher.hasTerm) ?? '';
  return (matcher.search(name, 1)[0] ?? matcher.search(firstIndexedTerm, 1)[0])?.kind;
}
