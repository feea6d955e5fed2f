import { detectConcern } from '@mesura/core/coach/safety';
import { checkInFocus, type CheckInFocusInput } from '@mesura/core/contract/checkIn';
import { DAYS_PER_WEEK } from '@mesura/core/days';
import { createRestrictionCheck } from '@mesura/core/diet/restrictionCheck';
import type { Language } from '@mesura/core/language';
import { extractFigures } from '@mesura/core/reminders/aiText';
import { ModelError, type Ask } from '../ai/model';
import { readJsonReply, readTextReply } from '../ai/readReply';
import type { Context } from '../context';
import { buildFocusRequest, buildWeekSummary, modelReply, type WeekSummary } from './prompt';

const FOCUS_MAX_LENGTH = 600;

function hasOnlySummaryFigures(text: string, summary: WeekSummary) {
  const { eaten, target, remaining, meals, fullDayCount, fastDayCount, weightChange } = summary;
  const summaryFigures = [
    ...[eaten, target, remaining, ...meals].flatMap(({ kcal, proteinG }) => [kcal, proteinG]),
    ...[fullDayCount, fastDayCount, DAYS_PER_WEEK, weightChange ?? 0],
  ].map(Math.abs);
  return extractFigures(text).every((figure) => summaryFigures.includes(figure));
}

/** Rejects a paragraph that invents a figure, names an excluded food or raises a safety concern. */
export async function generateFocus(ask: Ask, input: CheckInFocusInput, language: Language) {
  const reply = readJsonReply(await ask(buildFocusRequest(input, language)), modelReply);
  const text = readTextReply(reply.text.trim());
  const namesExcludedFood = createRestrictionCheck(input.restrictions);
  const isUsable =
    text.length <= FOCUS_MAX_LENGTH &&
    hasOnlySummaryFigures(text, buildWeekSummary(input)) &&
    !namesExcludedFood(text, language) &&
    !detectConcern(text);
  if (!isUsable) throw new ModelError('unusable');
  return { text };
}

export function serveCheckIn({ serve, metered }: Context) {
  serve(checkInFocus, (call) =>
    metered(call, 'checkIn', (ask) => generateFocus(ask, call.input, call.language)),
  );
}
