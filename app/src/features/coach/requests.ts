import { MAX_TURN_COUNT, MESSAGE_MAX_LENGTH } from '@mesura/core/coach/limits';
import { omitClockFields, type CoachSummary } from '@mesura/core/coach/summary';
import type { CoachMessageInput } from '@mesura/core/contract/coach';
import type { ChatThread } from '../chat/thread';
import { buildProContext } from './chatSummary';
import type { CoachDeps } from './deps';
import { requireProfile } from './summary';

export type CoachRequest = CoachMessageInput & { summary: CoachSummary };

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
  text: string,
  summary: CoachSummary,
): Promise<CoachRequest> {
  return {
    text,
    summary,
    ...(deps.subscription.isPro() && (await buildProContext(deps))),
    turns: await readRecentTurns(thread),
    canShowCard: true,
    language: deps.language(),
    units: requireProfile(deps).units,
    requestId: deps.newId(),
  };
}
