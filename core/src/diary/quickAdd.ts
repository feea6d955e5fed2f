import { DAY_MS, HOUR_MS, type Instant } from '../days';
import type { FoodKind } from '../foodKinds';
import { clamp } from '../numbers';
import { GRAMS_RANGE, type Slot } from '../nutrition';
import { portionOfEntry } from './entry';
import type { Portion } from './portion';
import { buildRepeatPortion, getFoodKey, type FoodHistory } from './recents';
import { listRecipeServings } from './recipe';
import type { DiaryRow } from './rows';

const LEFTOVERS_MAX_AGE_MS = 4 * DAY_MS;
const SCORE_HALF_LIFE_MS = 14 * DAY_MS;
/** Width of the Gaussian that scores the distance between two times of day. */
const TIME_OF_DAY_WIDTH_MS = 1.5 * HOUR_MS;
const SCORE_WEIGHTS = { base: 0.05, slot: 1, timeOfDay: 2 };

export interface Suggestion {
  key: string;
  name: string;
  kind: FoodKind;
  items: Portion[];
  /** For leftovers, the id of the diary row that they come from. */
  leftoversOf?: string;
}

export interface SuggestionContext {
  now: Instant;
  slot: Slot;
  /** False when logging for another slot or day. The time of day is then ignored. */
  isCurrentMeal: boolean;
}

function scoreRow(row: DiaryRow, { now, slot, isCurrentMeal }: SuggestionContext): number {
  const ageMs = Math.abs(now - row.loggedAt);
  let score = SCORE_WEIGHTS.base;
  if (row.slot === slot) score += SCORE_WEIGHTS.slot;
  if (isCurrentMeal) {
    const distanceMs = Math.min(ageMs % DAY_MS, DAY_MS - (ageMs % DAY_MS));
    score += SCORE_WEIGHTS.timeOfDay * Math.exp(-((distanceMs / TIME_OF_DAY_WIDTH_MS) ** 2));
  }
  return score * 0.5 ** (ageMs / SCORE_HALF_LIFE_MS);
}

function buildRepeatSuggestion(row: DiaryRow, { ownFoods }: FoodHistory): Suggestion | null {
  const { entries, name, kind } = row;
  if (entries[0].leftoversOf) return null;
  if (entries.length > 1) {
    const items = entries.map(
      (entry) => buildRepeatPortion(entry, ownFoods) ?? portionOfEntry(entry),
    );
    return { key: items.map(getFoodKey).sort().join('+'), name, kind, items };
  }
  const portion = buildRepeatPortion(entries[0], ownFoods);
  if (!portion) return null;
  return { key: getFoodKey(portion), name: portion.name, kind: portion.kind, items: [portion] };
}

/** A food takes its latest amount in `context.slot`, or else its latest amount in any slot. */
function rankRepeats(history: FoodHistory, context: SuggestionContext): Suggestion[] {
  const scoredByKey = new Map<
    string,
    { suggestion: Suggestion; score: number; isInSlot: boolean }
  >();
  for (const row of history.rows) {
    const suggestion = buildRepeatSuggestion(row, history);
    if (!suggestion) continue;
    const previous = scoredByKey.get(suggestion.key);
    const score = (previous?.score ?? 0) + scoreRow(row, context);
    const isInSlot = row.slot === context.slot;
    const preferred = previous?.isInSlot && !isInSlot ? previous : { suggestion, isInSlot };
    scoredByKey.set(suggestion.key, { ...preferred, score });
  }
  return [...scoredByKey.values()]
    .sort((a, b) => b.score - a.score)
    .map(({ suggestion }) => suggestion);
}

function listLeftovers({ rows }: FoodHistory, now: Instant): Suggestion[] {
  const consumedRowIds = new Set(rows.map(({ entries }) => entries[0].leftoversOf));
  return rows
    .filter(({ id, loggedAt }) => now - loggedAt < LEFTOVERS_MAX_AGE_MS && !consumedRowIds.has(id))
    .reverse()
    .flatMap(({ id, name, kind, entries }) => {
      const remainders = entries.flatMap((entry) =>
        entry.leftoverG
          ? { ...portionOfEntry(entry), grams: clamp(entry.leftoverG, GRAMS_RANGE) }
          : [],
      );
      const items = [...remainders, ...(entries[0].uneatenFoods ?? [])];
      return items.length > 0 ? { key: `leftovers:${id}`, name, kind, items, leftoversOf: id } : [];
    });
}

/** Lists leftovers, then foods and whole meals ranked by frequency, recency and time of day. */
export const listSuggestions = (history: FoodHistory, context: SuggestionContext): Suggestion[] => [
  ...listLeftovers(history, context.now),
  ...rankRepeats(history, context),
];

export const listRecipeSuggestions = ({ ownFoods }: FoodHistory): Suggestion[] =>
  listRecipeServings(ownFoods).map((serving) => ({
    key: getFoodKey(serving),
    name: serving.name,
    kind: serving.kind,
    items: [serving],
  }));
