import { MAX_TURN_COUNT, MESSAGE_MAX_LENGTH } from '@mesura/core/coach/limits';
import type { CoachMessageInput, CoachReviewInput } from '@mesura/core/contract/coach';
import type { Day } from '@mesura/core/days';
import type { ChatThread } from '../chat/thread';
import type { CoachDeps } from './deps';
import { buildRecentDays, buildSummary, requireProfile } from './summary';

export type CoachRequest = { date: Day } & (
  { kind: 'message'; input: CoachMessageInput } | { kind: 'review'; input: CoachReviewInput }
);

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
): Promise<CoachRequest> {
  const date = deps.calendar.today();
  const context = {
    summary: await buildSummary(deps),
    language: deps.language(),
    units: requireProfile(deps).units,
    requestId: deps.newId(),
  };
  if (kind === 'review') {
    return { date, kind, input: { ...context, recentDays: await buildRecentDays(deps) } };
  }
  const recentDays = deps.subscription.isPro() ? await buildRecentDays(deps) : undefined;
  const turns = await readRecentTurns(thread);
  return { date, kind, input: { ...context, text, turns, recentDays } };
}
