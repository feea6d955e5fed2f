import { chooseUnit } from '@mesura/core/diary/amounts';
import { getFoodMeasures } from '@mesura/core/diary/measures';
import type { Portion } from '@mesura/core/diary/portion';
import { logError } from '@/errors/logError';
import type { ProfileFeature } from '@/features/profile';
import type { Foundation } from '@/runtime/foundation';

/** Gives each portion that has no unit the one that it is displayed in. */
export async function assignUnits(
  { library, profile }: Pick<Foundation, 'library'> & { profile: ProfileFeature },
  portions: Portion[],
): Promise<Portion[]> {
  const unitSystem = profile.current()?.units ?? 'metric';
  const foods = await library
    .findFoods(portions.flatMap(({ catalogueId }) => catalogueId ?? []))
    // An unreadable library must not block logging: standard units apply instead.
    .catch((error) => logError('library.findFoods', error));
  return portions.map((portion) => {
    const food = foods?.find(({ id }) => id === portion.catalogueId);
    return { ...portion, unit: chooseUnit(portion, getFoodMeasures(portion, food), unitSystem) };
  });
}
