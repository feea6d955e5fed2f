import type { ClockTime, Day } from '../days';
import type { LoggedNutrients, Slot } from '../nutrition';
import type { ActivityLevel, Sex } from '../targets';
import type { CoachSummary } from './summary';

/** With the prompt's description of the app, this is under 1,500 tokens. See docs/coach.md. */
export const CHAT_SUMMARY_MAX_BYTES = 3200;

export type LocalTime = { date: Day; time: ClockTime };
/** `grams` is `null` for a food that was logged without a weight. */
export type LoggedFood = { slot: Slot; name: string; grams: number | null } & LoggedNutrients;

/** The summary that accompanies a chat message. */
export type ChatSummary = CoachSummary & {
  profile: { age: number; sex: Sex; heightCm: number; activityLevel: ActivityLevel };
  goalWeight: number | null;
  foods: LoggedFood[];
  lastMeal: LocalTime | null;
  activeFast: { start: LocalTime; goal: LocalTime } | null;
  usualFast: { start: ClockTime; end: ClockTime } | null;
  /** Absent if the water tile is hidden, or if no water was logged in the last 14 days. */
  water?: { unit: 'ml' | 'fl oz'; drunkToday: number; dailyGoal: number };
  /** Oldest first. */
  pantry: string[];
  /** How many list items exceeded `CHAT_SUMMARY_MAX_BYTES`. */
  omitted?: { foods: number; pantry: number };
};

export const countJsonBytes = (value: unknown) =>
  new TextEncoder().encode(JSON.stringify(value)).length;

function omitOneItem(summary: ChatSummary): ChatSummary {
  const { foods, pantry, omitted = { foods: 0, pantry: 0 } } = summary;
  // Foods get two thirds of the space, because their figures make each one longer.
  if (countJsonBytes(pantry) * 2 > countJsonBytes(foods)) {
    return {
      ...summary,
      pantry: pantry.slice(1),
      omitted: { ...omitted, pantry: omitted.pantry + 1 },
    };
  }
  const [smallestFood] = [...foods].sort((first, second) => first.kcal - second.kcal);
  return {
    ...summary,
    foods: foods.filter((food) => food !== smallestFood),
    omitted: { ...omitted, foods: omitted.foods + 1 },
  };
}

/** Omits the oldest pantry items and the lowest-energy foods until `summary` fits its limit. */
export function truncateSummary(summary: ChatSummary): ChatSummary {
  let truncated = summary;
  while (
    countJsonBytes(truncated) > CHAT_SUMMARY_MAX_BYTES &&
    truncated.foods.length + truncated.pantry.length > 0
  ) {
    truncated = omitOneItem(truncated);
  }
  return truncated;
}
