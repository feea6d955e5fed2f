import { needsProfessionalAdvice, PROFESSIONAL_ADVICE } from '@mesura/core/coach/safety';
import { coachMessage, coachReview } from '@mesura/core/contract/coach';
import type { DietaryRestrictions } from '@mesura/core/diet/restrictions';
import type { ApiFailure } from '@/api/failure';
import type { ChatMessage } from '@/db/schema/chat';
import { createChatThread } from '../chat/thread';
import type { CoachDeps } from './deps';
import { buildRequest, isSummaryOutdated, type CoachRequest } from './requests';
import { readRestrictions, saveRestrictions } from './restrictions';
import { buildRecentDays, buildSummary } from './summary';

export type CoachFeature = ReturnType<typeof createCoach>;

const parseRequest = ({ requestBody }: ChatMessage) =>
  requestBody === null ? null : (JSON.parse(requestBody) as CoachRequest);

export const requiresUpgrade = (failure: ApiFailure) =>
  failure.kind === 'proRequired' || (failure.kind === 'limit' && failure.reason === 'free_limit');

export function createCoach(deps: CoachDeps) {
  const { api, language, newId, profile, subscription } = deps;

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

  /** Covers a message that got no server reply. Returns whether `text` required the advice. */
  async function addAdviceIfNeeded(text: string) {
    // No profile means that the user deleted all data during the request.
    if (!needsProfessionalAdvice(text) || !profile.current()) return false;
    const advice = PROFESSIONAL_ADVICE[language()];
    // Two messages, because a failed retry moves the user's message after the earlier advice.
    const newestMessages = await thread.readNewestMessages(2);
    if (!newestMessages.some((message) => message.text === advice)) await thread.addReply(advice);
    return true;
  }

  return {
    thread,
    load: thread.reload,
    addAdviceIfNeeded,
    buildSummary: () => buildSummary(deps),
    buildRecentDays: () => buildRecentDays(deps),
    readRestrictions: () => readRestrictions(deps),
    saveRestrictions: (restrictions: DietaryRestrictions) => saveRestrictions(deps, restrictions),

    /** A message that requires an upgrade is not kept in the thread. */
    async sendMessage(text: string, kind: CoachRequest['kind'] = 'message') {
      const id = newId();
      const summary = await buildSummary(deps);
      const requestBody = JSON.stringify(await buildRequest(deps, thread, kind, text, summary));
      const result = await thread.sendMessage({ id, text, requestBody });
      if (!result.ok) {
        if (requiresUpgrade(result.failure)) await thread.deleteMessage(id);
        await addAdviceIfNeeded(text);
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
      const result = await thread.sendMessage({ ...message, requestBody: JSON.stringify(request) });
      if (!result.ok) await addAdviceIfNeeded(message.text);
      return result;
    },
  };
}
