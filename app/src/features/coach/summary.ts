import { RECENT_DAY_COUNT } from '@mesura/core/coach/limits';
import type { CoachSummary, DaySummary } from '@mesura/core/coach/summary';
import { addDays, clockTimeOf, daysFrom, HOUR_MS, wallClock } from '@mesura/core/days';
import { elapsedMs } from '@mesura/core/fasting/fast';
import { roundTo } from '@mesura/core/numbers';
import { remainingOf, roundNutrients } from '@mesura/core/nutrition';
import { weightIn, weightUnit, type UnitSystem } from '@mesura/core/units';
import { targetsOf } from '../profile';
import type { CoachDeps } from './deps';
import { readRestrictions } from './restrictions';

/** Allows for today's weigh-in. */
const RECENT_WEIGH_IN_LIMIT = RECENT_DAY_COUNT + 1;

const convertToHours = (durationMs: number) => roundTo(durationMs / HOUR_MS, 1);

export const convertWeight = (units: UnitSystem, kg: number | null = null) =>
  kg === null ? null : roundTo(weightIn(units, kg), 1);

export function requireProfile({ profile }: CoachDeps) {
  const currentProfile = profile.current();
  if (!currentProfile) throw new Error('Expected a profile, but onboarding is incomplete.');
  return currentProfile;
}

export async function buildSummary(deps: CoachDeps): Promise<CoachSummary> {
  const { clock, diary, fasting, weight } = deps;
  const profile = requireProfile(deps);
  const { day, minutes } = wallClock(clock.now(), clock.timeZone());
  const target = targetsOf(profile);
  const eaten = roundNutrients(await diary.totalOn(day));
  const { plan } = fasting.store.getState();
  const active = fasting.getPlausibleActiveFast();
  const trend = await weight.trend();

  return {
    localTime: { date: day, time: clockTimeOf(minutes) },
    goal: profile.goal,
    target,
    eaten,
    remaining: remainingOf(target, eaten),
    loggedMeals: await diary.slotsOn(day),
    fasting: {
      targetHours: (active ?? plan).targetHours,
      elapsedHours: active && convertToHours(elapsedMs(active, clock.now())),
      streakDays: await fasting.readStreak(),
    },
    weight: {
      unit: weightUnit(profile.units),
      trend: convertWeight(profile.units, trend?.kg),
      changePerWeek: convertWeight(profile.units, trend?.kgPerWeek),
    },
    restrictions: await readRestrictions(deps),
  };
}

/** The 14 days before today, oldest first. */
export async function buildRecentDays(deps: CoachDeps): Promise<DaySummary[]> {
  const { calendar, diary, fasting, profile, weight } = deps;
  const { kcalTarget, units } = requireProfile(deps);
  const firstDay = addDays(calendar.today(), -RECENT_DAY_COUNT);
  const totals = await diary.totalsBetween(firstDay, calendar.today());
  const fastingDays = await fasting.readDays({ from: firstDay, to: calendar.today() });
  const weighIns = await weight.entries(RECENT_WEIGH_IN_LIMIT);

  return daysFrom(firstDay, RECENT_DAY_COUNT).map((date) => {
    const total = totals.find((row) => row.date === date);
    const fastedMs = fastingDays.find((day) => day.date === date)?.durationMs;
    return {
      date,
      targetKcal: profile.targetsOn(date)?.kcal ?? kcalTarget,
      eaten: total ? roundNutrients(total) : null,
      ...(total?.isComplete && { isComplete: true }),
      fastedHours: fastedMs ? convertToHours(fastedMs) : null,
      weight: convertWeight(units, weighIns.find((row) => row.date === date)?.kg),
    };
  });
}
