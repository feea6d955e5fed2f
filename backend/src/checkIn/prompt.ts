import type { CheckInFocusInput } from '@mesura/core/contract/checkIn';
import type { Language } from '@mesura/core/language';
import { z } from 'zod';
import type { ModelRequest } from '../ai/model';
import { buildCoachSystemPrompt } from '../coach/prompts';

export const FOCUS_SCHEMA_NAME = 'check_in_focus';
const MAX_TOKENS = 500;

export const modelReply = z.object({ text: z.string() });

const TASK = `In this request, "summary" describes last week instead: daily averages over its fully logged days, each meal's average, the days with a completed fast and the weight change. Write the "Focus for this week" paragraph of the user's weekly check-in, whose page already shows the totals.
- Write two sentences of plain text, at most 45 words in all: one specific observation, preferably about a meal, then one small change that serves the goal and names a food. If the week was on target, say what to keep doing.
- Quote at most two figures, exactly as given. Write no other digits: no portion sizes, differences or percentages.
- The app sets the calorie target: never propose one, or longer fasts.
- Never praise eating below the target. One week's weight change is mostly water: neither praise nor blame it.
- A missing meal may be deliberate, and fasting is optional: do not ask for either.
Reply with JSON only: {"text":"..."}`;

export type WeekSummary = ReturnType<typeof buildWeekSummary>;

export function buildWeekSummary({
  goal,
  averages,
  fastDayCount,
  weightChange,
  restrictions,
}: CheckInFocusInput) {
  const { eaten, target } = averages;
  const remaining = { kcal: target.kcal - eaten.kcal, proteinG: target.proteinG - eaten.proteinG };
  return { goal, ...averages, remaining, fastDayCount, weightChange, restrictions };
}

export function buildFocusRequest(input: CheckInFocusInput, language: Language): ModelRequest {
  return {
    system: buildCoachSystemPrompt(TASK, language, input.units),
    turns: [{ role: 'user', text: JSON.stringify({ summary: buildWeekSummary(input) }) }],
    schema: { name: FOCUS_SCHEMA_NAME, json: z.toJSONSchema(modelReply) },
    maxTokens: MAX_TOKENS,
  };
}
