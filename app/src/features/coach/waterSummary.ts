import type { ChatSummary } from '@mesura/core/coach/chatSummary';
import { RECENT_DAY_COUNT } from '@mesura/core/coach/limits';
import type { Day } from '@mesura/core/days';
import { lastDays } from '@mesura/core/progress/period';
import { resolveWaterSettings } from '@mesura/core/water/settings';
import { convertFromMl, VOLUME_UNITS } from '@mesura/core/water/volume';
import type { CoachDeps } from './deps';
import { requireProfile } from './summary';

/** Undefined for a user who does not track water, since the model would take 0 for their intake. */
export async function buildWaterSummary(
  deps: CoachDeps,
  today: Day,
): Promise<ChatSummary['water']> {
  const { water } = deps;
  const { units } = requireProfile(deps);
  const { unit, goalMl, isHidden } = resolveWaterSettings(water.store.getState(), units);
  if (isHidden || (await water.readTotalMl(lastDays(RECENT_DAY_COUNT, today))) === 0) return;
  return {
    unit: VOLUME_UNITS[unit].symbol,
    drunkToday: convertFromMl(unit, await water.readTotalMl({ from: today, to: today })),
    dailyGoal: convertFromMl(unit, goalMl),
  };
}
