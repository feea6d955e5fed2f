import { detectConcern } from '@mesura/core/coach/safety';
import { coachMessage, coachReview } from '@mesura/core/contract/coach';
import type { DietaryRestrictions } from '@mesura/core/diet/restrictions';
import type { ApiFailure } from '@/api/failure';
import type { ChatMessage } from '@/db/schema/chat';
import { getPaywallReason, PAYWALL_REASONS } from '@/features/subscription/paywallReasons';
import { createChatThread } from '../chat/thread';
import type { CoachDeps } from './deps';
import { buildRequest, isSummaryOutdated, type CoachRequest } from './requests';
import { readRestrictions, saveRestrictions } from './restrictions';
import { buildRecentDays, buildSummary } from './summary';

export type CoachFeature = ReturnType<typeof createCoach>;

const parseRequest = ({ requestBody }: ChatMessage) =>
  requestBody === null ? null : (JSON.parse(requestBody) as CoachRequest);

export const requiresUpgrade = (failure: ApiFailure) =>
  getPaywallReason(PAYWALL_REASONS.coach, failure) !== undefined;

export function createCoach(deps: CoachDeps) {
  const { api, newId, subscription } = deps;

  const thread = createChatThread(deps, 'coach', async (message) => {
    const request = parseRequest(message);
    if (!request) throw new Error(`Expected a requestBody on coach message ${message.id}.`);
    const result =
      request.kind === 'review'
        ? await api.callWithModelTimeout(coachReview, request.input)
        : await api.call(coachMessage, request.input);
    void subscription.refreshAllowance();
    return result.ok ? { ok: true, value: result.value.text } : result;
  });

  return {
    thread,
    load: thread.reload,
    buildSummary: () => buildSummary(deps),
    buildRecentDays: () => buildRecentDays(deps),
    readRestrictions: () => readRestrictions(deps),
    saveRestrictions: (restrictions: DietaryRestrictions) => saveRestrictions(deps, restrictions),

    /** A message that requires an upgrade stays in the thread only if it needs safety advice. */
    async sendMessage(text: string, kind: CoachRequest['kind'] = 'message') {
      const id = newId();
      const summary = await buildSummary(deps);
      const requestBody = JSON.stringify(await buildRequest(deps, thread, kind, text, summary));
      const result = await thread.sendMessage({ id, text, requestBody });
      if (!result.ok && requiresUpgrade(result.failure) && !detectConcern(text)) {
        await thread.deleteMessage(id);
      }
      return result;
    },

    /** Repeats the stored request, so it is charged once, unless its summary is outdated. */
    async retryMessage(message: ChatMessage) {
      const storedRequest = parseRequest(message);
      const summary = await buildSummary(deps);
      const request =
        storedRequest && !isSummaryOutdated(storedRequest.input.summary, summary)
          ? storedRequest
          : await buildRequest(
              deps,
              thread,
              storedRequest?.kind ?? 'message',
              message.text,
              summary,
            );
      return thread.sendMessage({ ...message, requestBody: JSON.stringify(request) });
    },
  };
}
