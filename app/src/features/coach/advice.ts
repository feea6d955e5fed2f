import type { AdviceTopic } from '@mesura/core/coach/advice';
import { detectConcern } from '@mesura/core/coach/safety';
import type { ChatMessage } from '@/db/schema/chat';

/** Returns the topic of the advice that a reply contains, or that an unanswered message needs. */
export function findMessageAdvice({ concern, status, text }: ChatMessage): AdviceTopic | undefined {
  return status === 'failed' ? detectConcern(text) : (concern ?? undefined);
}
