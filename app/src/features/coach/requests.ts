import { MAX_TURN_COUNT, MESSAGE_MAX_LENGTH } from '@mesura/core/coach/limits';
import { omitClockFields, type CoachSummary } from '@mesura/core/coach/summary';
import type { CoachMessageInput, CoachReviewInput } from '@mesura/core/contract/coach';
import type { ChatThread } from '../chat/thread';
import type { CoachDeps } from './deps';
import { buildRecentDays, requireProfile } from './summary';

export type CoachRequest = { input: { summary: CoachSummary } } & (
  { kind: 'message'; input: CoachMessageInput } | { kind: 'review'; input: CoachReviewInput }
);

/** A reply that is this far behind an active fast states a visibly wrong length. */
const MAX_FAST_LAG_HOURS = 1;

/** True if a reply to `stored` would quote a day, figures or restrictions that have changed. */
export function isSummaryOutdated(stored: CoachSummary, current: CoachSummary) {
  const lagHours = (current.fasting.elapsedHours ?? 0) - (stored.fasting.elapsedHours ?? 0);
  return (
    Math.abs(lagHours) >= MAX_FAST_LAG_HOURS ||
    JSON.stringify(omitClockFields(stored)) !== JSON.stringify(omitClockFields(current))
  );
}

async function readRecentTurns(thread: ChatThread) {
  const newestFirst = await thread.readNewestMessages(MAX_TURN_COUNT);
  return newestFirst
    .filter(({ status }) => status === 'sent')
    .reverse()
    .map(({ role, text }) => ({
      role: role === 'user' ? role : ('assistant' as const),
      text: text.slice(0, MESSAGE_MAX_LENGTH),
    }));
}

export async function buildRequest(
  deps: CoachDeps,
  thread: ChatThread,
  kind: CoachRequest['kind'],
  text: string,
  summary: CoachSummary,
): Promise<CoachRequest> {
  const context = {
    summary,
    language: deps.language(),
    units: requireProfile(deps).units,
    requestId: deps.newId(),
  };
  if (kind === 'review') {
    return { kind, input: { ...context, recentDays: await buildRecentDays(deps) } };
  }
  const recentDays = deps.subscription.isPro() ? await buildRecentDays(deps) : undefined;
  const turns = await readRecentTurns(thread);
  return { kind, input: { ...context, text, turns, recentDays } };
}
