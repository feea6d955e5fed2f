import type { FoodLibrary } from '../catalogue/library';
import { searchLibrary } from '../catalogue/searchLibrary';
import type { FoodKind } from '../foodKinds';
import type { Language } from '../language';

/** Returns the kind of the library's nearest food to `name`, or else to its first word. */
export async function guessKind(
  library: FoodLibrary,
  name: string,
  language: Language,
): Promise<FoodKind | undefined> {
  for (const query of new Set([name, ...name.split(' ', 1)])) {
    const { matches } = await searchLibrary(library, query, { language }, 1);
    if (matches[0]) return matches[0].food.kind;
  }
  return undefined;
}
