import type { AdviceTopic } from '@mesura/core/coach/advice';
import { detectConcern } from '@mesura/core/coach/safety';
import type { ChatMessage } from '@/db/schema/chat';

/** Returns the topic of the advice that a reply contains, or that an unanswered message needs. */
export function findMessageAdvice({ concern, status, text }: ChatMessage): AdviceTopic | undefined {
  return status === 'failed' ? detectConcern(text) : (concern ?? undefined);
}

/** True if the newest reply, or any message after it, has advice. `messages` is newest first. */
export function hasActiveAdvice(messages: ChatMessage[]) {
  for (const message of messages) {
    if (findMessageAdvice(message)) return true;
    if (message.role === 'assistant') return false;
  }
  return false;
}
