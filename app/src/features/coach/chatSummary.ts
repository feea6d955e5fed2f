import {
  truncateSummary,
  type ChatSummary,
  type LocalTime,
  type LoggedFood,
} from '@mesura/core/coach/chatSummary';
import { listFrequentFoods } from '@mesura/core/coach/frequentFoods';
import { RECENT_DAY_COUNT } from '@mesura/core/coach/limits';
import type { ProContext } from '@mesura/core/contract/coach';
import { addDays, clockTimeOf, wallClock, type Instant } from '@mesura/core/days';
import type { FoodEntry } from '@mesura/core/diary/entry';
import { goalAt } from '@mesura/core/fasting/fast';
import { findUsualFastTimes } from '@mesura/core/fasting/usualTimes';
import { MAX_PANTRY_ITEMS } from '@mesura/core/ideas/limits';
import { getWeightGoal } from '@mesura/core/progress/weightGoal';
import { loadReport } from '../checkIn/loadReport';
import { selectPantryItems } from '../pantry/items';
import { toPerson } from '../profile/personalDetails';
import type { CoachDeps } from './deps';
import { readNotes } from './notes';
import { buildRecentDays, buildSummary, convertWeight, requireProfile } from './summary';
import { buildWaterSummary } from './waterSummary';

const roundMacro = (grams: number | null) => (grams === null ? null : Math.round(grams));

const summarizeEntry = (entry: FoodEntry): LoggedFood => ({
  slot: entry.slot,
  name: entry.name,
  grams: entry.unweighed ? null : Math.round(entry.grams),
  kcal: entry.kcal,
  proteinG: roundMacro(entry.proteinG),
  carbsG: roundMacro(entry.carbsG),
  fatG: roundMacro(entry.fatG),
});

export async function buildChatSummary(deps: CoachDeps): Promise<ChatSummary> {
  const { clock, db, diary, fasting } = deps;
  const profile = requireProfile(deps);
  const summary = await buildSummary(deps);
  const today = summary.localTime.date;
  const [entries, lastMealAt, fasts, pantryItems, water] = await Promise.all([
    diary.entriesOn(today),
    fasting.findLastMealTime(),
    fasting.history(RECENT_DAY_COUNT),
    db.read(selectPantryItems),
    buildWaterSummary(deps, today),
  ]);
  const active = fasting.getPlausibleActiveFast();

  function convertToLocalTime(instant: Instant): LocalTime {
    const { day, minutes } = wallClock(instant, clock.timeZone());
    return { date: day, time: clockTimeOf(minutes) };
  }

  return truncateSummary({
    ...summary,
    profile: {
      age: toPerson(profile, today).ageYears,
      sex: profile.sex,
      heightCm: Math.round(profile.heightCm),
      activityLevel: profile.activity,
    },
    goalWeight: convertWeight(profile.units, getWeightGoal(profile)?.kg),
    foods: entries.map(summarizeEntry),
    lastMeal: lastMealAt === null ? null : convertToLocalTime(lastMealAt),
    activeFast: active && {
      start: convertToLocalTime(active.startAt),
      goal: convertToLocalTime(goalAt(active)),
    },
    usualFast: findUsualFastTimes(fasts),
    ...(water && { water }),
    pantry: pantryItems
      .slice(-MAX_PANTRY_ITEMS)
      .map(({ name, quantity }) => (quantity ? `${name} (${quantity})` : name)),
  });
}

export async function buildProContext(deps: CoachDeps): Promise<ProContext> {
  const today = deps.calendar.today();
  const [recentDays, { suggestion }, entries, notes] = await Promise.all([
    buildRecentDays(deps),
    loadReport(deps),
    deps.diary.entriesBetween(addDays(today, -RECENT_DAY_COUNT), addDays(today, -1)),
    readNotes(deps),
  ]);
  return {
    recentDays,
    expenditureKcal: suggestion.isReady ? suggestion.expenditure.kcal : null,
    frequentFoods: listFrequentFoods(entries),
    notes: notes.map(({ text }) => text),
  };
}
