import { addDays, dayOf, type Instant } from '@mesura/core/days';
import { findEatenAt } from '@mesura/core/diary/eatenAt';
import type { DiaryFeature } from '@/features/diary';
import type { Clock } from '@/ports/clock';

/** Entries up to this energy, such as black coffee or tea, do not interrupt a fast. */
const MAX_FASTING_KCAL = 10;

/** Returns when food was eaten in the inclusive range, ascending. Unknown times are left out. */
export async function readMealTimes(
  { clock, diary }: { clock: Clock; diary: DiaryFeature },
  from: Instant,
  until: Instant,
) {
  const timeZone = clock.timeZone();
  // An entry that was logged in another zone can be dated on an adjacent day.
  const entries = await diary.entriesBetween(
    addDays(dayOf(from, timeZone), -1),
    addDays(dayOf(until, timeZone), 1),
  );
  return entries
    .filter(({ kcal }) => kcal > MAX_FASTING_KCAL)
    .flatMap((entry) => findEatenAt(entry, timeZone) ?? [])
    .filter((eatenAt) => eatenAt >= from && eatenAt <= until)
    .sort((first, second) => first - second);
}
