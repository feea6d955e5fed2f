import type { ProContext } from '../contract/coach';
import { NAME_MAX_LENGTH } from '../diary/portion';
import { foldText } from '../text';
import { MAX_FREQUENT_FOODS } from './limits';

/** Lists the foods that were logged more than once, the most frequent first. */
export function listFrequentFoods(entries: { name: string }[]): ProContext['frequentFoods'] {
  const foodsByKey = new Map<string, { name: string; count: number }>();
  for (const { name } of entries) {
    const count = (foodsByKey.get(foldText(name))?.count ?? 0) + 1;
    // An imported name can exceed the form's limit.
    foodsByKey.set(foldText(name), { name: name.slice(0, NAME_MAX_LENGTH), count });
  }
  return [...foodsByKey.values()]
    .filter(({ count }) => count > 1)
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_FREQUENT_FOODS);
}
