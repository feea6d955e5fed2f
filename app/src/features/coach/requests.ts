import { MAX_TURN_COUNT, MESSAGE_MAX_LENGTH } from '@mesura/core/coach/limits';
import { omitClockFields, type CoachSummary } from '@mesura/core/coach/summary';
import type { CoachMessageInput } from '@mesura/core/contract/coach';
import type { ChatThread } from '../chat/thread';
import { buildChatSummary, buildProContext } from './chatSummary';
import type { CoachDeps } from './deps';
import { requireProfile } from './summary';

export type CoachRequest = CoachMessageInput & { summary: CoachSummary };

/** A reply that is this far behind an active fast states a visibly wrong length. */
const MAX_FAST_LAG_HOURS = 1;

/** Omits the fields that differ between any two attempts. */
const serializeContext = ({ requestId, turns, summary, ...fields }: CoachRequest) =>
  JSON.stringify({ ...fields, summary: omitClockFields(summary) });

/** True if `stored` has data that has changed, or that the app would no longer send. */
export function isRequestOutdated(stored: CoachRequest, current: CoachRequest) {
  const lagHours =
    (current.summary.fasting.elapsedHours ?? 0) - (stored.summary.fasting.elapsedHours ?? 0);
  return (
    Math.abs(lagHours) >= MAX_FAST_LAG_HOURS ||
    serializeContext(stored) !== serializeContext(current)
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
  text: string,
): Promise<CoachRequest> {
  return {
    text,
    summary: await buildChatSummary(deps),
    ...(deps.subscription.isPro() && (await buildProContext(deps))),
    turns: await readRecentTurns(thread),
    canShowCard: true,
    language: deps.language(),
    units: requireProfile(deps).units,
    requestId: deps.newId(),
  };
}
