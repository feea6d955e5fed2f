import { ADVICE } from '@mesura/core/coach/advice';
import { detectConcern } from '@mesura/core/coach/safety';
import type { CoachMessageInput, CoachReply } from '@mesura/core/contract/coach';
import { findConflicts } from '@mesura/core/diet/restrictionCheck';
import type { Language } from '@mesura/core/language';
import { ModelError } from '../ai/model';
import { HttpError } from '../http/HttpError';
import { validateCard } from './card';
import type { ModelReply } from './modelReply';
import { parseRestrictions } from './parseRestrictions';

function findFallbackTopic(message: string, error: unknown) {
  if (!(error instanceof HttpError)) return undefined;
  const isRefusal = error instanceof ModelError && error.kind === 'refusal';
  return detectConcern(message) ?? (isRefusal ? 'refusal' : undefined);
}

/**
 * Returns the model's reply to `text`, after the fixed advice for its concern. If `requestReply`
 * fails or exceeds a limit, a message that needs advice gets the advice alone.
 */
export async function answerMessage(
  { text, summary, canShowCard }: CoachMessageInput,
  language: Language,
  requestReply: () => Promise<ModelReply>,
): Promise<CoachReply> {
  try {
    const reply = await requestReply();
    const restrictions = parseRestrictions(summary);
    const conflicts = findConflicts(reply.text, restrictions, language);
    const concern = reply.concern ?? detectConcern(text) ?? 'none';
    if (concern === 'none') {
      const card =
        canShowCard && reply.card ? validateCard(reply.card, restrictions, language) : undefined;
      return { text: reply.text, card, conflicts };
    }
    return { text: `${ADVICE[concern][language]}\n\n${reply.text}`.trim(), concern, conflicts };
  } catch (error) {
    const topic = findFallbackTopic(text, error);
    if (!topic) throw error;
    return { text: ADVICE[topic][language], concern: topic };
  }
}
