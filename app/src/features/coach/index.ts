import { detectConcern } from '@mesura/core/coach/safety';
import { coachMessage } from '@mesura/core/contract/coach';
import type { DietaryRestrictions } from '@mesura/core/diet/restrictions';
import type { ApiFailure } from '@/api/failure';
import type { ChatMessage } from '@/db/schema/chat';
import { getPaywallReason, PAYWALL_REASONS } from '@/features/subscription/paywallReasons';
import { createChatThread } from '../chat/thread';
import { buildChatSummary, buildProContext } from './chatSummary';
import type { CoachDeps } from './deps';
import { createMealCards } from './mealCards';
import { deleteNote, readNotes, saveNote, type NoteDraft } from './notes';
import { buildRequest, isRequestOutdated, type CoachRequest } from './requests';
import { readRestrictions, saveRestrictions } from './restrictions';
import { buildRecentDays, buildSummary } from './summary';

export type CoachFeature = ReturnType<typeof createCoach>;

const serializeRequest = (input: CoachRequest) => JSON.stringify({ input });
const parseRequest = ({ requestBody }: ChatMessage) =>
  requestBody === null ? null : (JSON.parse(requestBody) as { input: CoachRequest }).input;

export const requiresUpgrade = (failure: ApiFailure) =>
  getPaywallReason(PAYWALL_REASONS.coach, failure) !== undefined;

export function createCoach(deps: CoachDeps) {
  const { api, newId, subscription } = deps;

  const thread = createChatThread(deps, 'coach', async (message) => {
    const request = parseRequest(message);
    if (!request) throw new Error(`Expected a requestBody on coach message ${message.id}.`);
    const result = await api.call(coachMessage, request);
    void subscription.refreshAllowance();
    return result;
  });

  return {
    ...createMealCards(deps, thread),
    thread,
    load: thread.reload,
    buildSummary: () => buildSummary(deps),
    buildRecentDays: () => buildRecentDays(deps),
    buildChatSummary: () => buildChatSummary(deps),
    buildProContext: () => buildProContext(deps),
    readNotes: () => readNotes(deps),
    saveNote: (draft: NoteDraft) => saveNote(deps, draft),
    deleteNote: (id: string) => deleteNote(deps, id),
    readRestrictions: () => readRestrictions(deps),
    saveRestrictions: (restrictions: DietaryRestrictions) => saveRestrictions(deps, restrictions),

    /** A message that requires an upgrade stays in the thread only if it needs safety advice. */
    async sendMessage(text: string) {
      const id = newId();
      const requestBody = serializeRequest(await buildRequest(deps, thread, text));
      const result = await thread.sendMessage({ id, text, requestBody });
      if (!result.ok && requiresUpgrade(result.failure) && !detectConcern(text)) {
        await thread.deleteMessage(id);
      }
      return result;
    },

    /** Repeats the stored request, so it is charged once, unless it is outdated. */
    async retryMessage(message: ChatMessage) {
      const storedRequest = parseRequest(message);
      const newRequest = await buildRequest(deps, thread, message.text);
      const request =
        storedRequest && !isRequestOutdated(storedRequest, newRequest) ? storedRequest : newRequest;
      return thread.sendMessage({ ...message, requestBody: serializeRequest(request) });
    },
  };
}
