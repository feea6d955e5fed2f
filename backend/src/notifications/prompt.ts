import type { generateNotifications } from '@mesura/core/contract/notifications';
import type { Language } from '@mesura/core/language';
import { z } from 'zod';
import type { ModelRequest } from '../ai/model';
import { buildCoachSystemPrompt } from '../coach/prompts';

export const NOTIFICATIONS_SCHEMA_NAME = 'notifications';
const MAX_TOKENS = 700;

/** It has no length limits, because strict JSON Schema modes do not all support them. */
export const modelReply = z.object({
  notifications: z.array(
    z.object({ index: z.coerce.number(), title: z.string(), body: z.string() }),
  ),
});

const TASK = `Write one phone notification for each item of "deliveries". It is shown on that day at that local time, so fit it to the hour and to the user's goal, and give one practical next step.
- "title" has at most 5 words and "body" at most 25. Use plain text.
- For "today", you may quote a value of "target", "eaten" or "remaining" exactly as given.
- For "tomorrow", nothing is logged yet: quote only "target", and call that day "today".
- Write no other digits: no portion sizes, times, percentages or elapsed hours.
- When "isFasting" is true, the user is fasting at that time: do not suggest eating.
- Give each notification a different subject, and do not reuse or reword any of "recentTexts".
Reply with JSON only: {"notifications":[{"index":0,"title":"...","body":"..."}]}`;

export function buildNotificationsRequest(
  { summary, units, deliveries, recentTexts }: z.output<typeof generateNotifications.input>,
  language: Language,
): ModelRequest {
  const indexedDeliveries = deliveries.map((delivery, index) => ({ index, ...delivery }));
  return {
    system: buildCoachSystemPrompt(TASK, language, units),
    turns: [
      {
        role: 'user',
        text: JSON.stringify({ summary, deliveries: indexedDeliveries, recentTexts }),
      },
    ],
    schema: { name: NOTIFICATIONS_SCHEMA_NAME, json: z.toJSONSchema(modelReply) },
    maxTokens: MAX_TOKENS,
  };
}
