import { ADVICE } from '@mesura/core/coach/advice';
import { detectConcern } from '@mesura/core/coach/safety';
import type { Language } from '@mesura/core/language';
import { ModelError } from '../ai/model';
import { HttpError } from '../http/HttpError';
import type { ModelReply } from './modelReply';

function findFallbackTopic(message: string, error: unknown) {
  if (!(error instanceof HttpError)) return undefined;
  const isRefusal = error instanceof ModelError && error.kind === 'refusal';
  return detectConcern(message) ?? (isRefusal ? 'refusal' : undefined);
}

/**
 * Returns the model's reply to `message`, after the fixed advice for its concern. If `requestReply`
 * fails or exceeds a limit, a message that needs advice gets the advice alone.
 */
export async function answerMessage(
  message: string,
  language: Language,
  requestReply: () => Promise<ModelReply>,
): Promise<{ text: string }> {
  try {
    const reply = await requestReply();
    const concern = reply.concern ?? detectConcern(message) ?? 'none';
    if (concern === 'none') return { text: reply.text };
    return { text: `${ADVICE[concern][language]}\n\n${reply.text}`.trim() };
  } catch (error) {
    const topic = findFallbackTopic(message, error);
    if (!topic) throw error;
    return { text: ADVICE[topic][language] };
  }
}
