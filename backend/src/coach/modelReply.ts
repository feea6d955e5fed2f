import { concerns } from '@mesura/core/coach/advice';
import { z } from 'zod';
import { readJsonReply, readTextReply } from '../ai/readReply';
import { modelCard, requestedCard } from './card';

const classification = z.enum([...concerns, 'none']);

/** `concern` is first, so that the model classifies before it writes. */
const requestedReply = z.object({ concern: classification, text: z.string(), card: requestedCard });

export const COACH_REPLY_SCHEMA = { name: 'coach_reply', json: z.toJSONSchema(requestedReply) };

/** Not every provider enforces the schema, and one invalid field must not discard the others. */
const modelReply = z
  .object({
    concern: z
      .string()
      .transform((label) => label.trim().toLowerCase().replace(/[ -]/g, '_'))
      .pipe(classification)
      .optional()
      .catch(undefined),
    text: z.string().trim().catch(''),
    card: modelCard.optional().catch(undefined),
  })
  .refine(({ concern = 'none', text }) => concern !== 'none' || text !== '');
export type ModelReply = z.output<typeof modelReply>;

const JSON_OBJECT_START = /\{\s*["']?\w+["']?\s*:/;

/** `concern` is undefined if the model did not classify the message, as in a plain-text reply. */
export function parseModelReply(rawReply: string): ModelReply {
  if (!JSON_OBJECT_START.test(rawReply)) return { text: readTextReply(rawReply) };

  const { text, ...fields } = readJsonReply(rawReply, modelReply);
  return { ...fields, text: text && readTextReply(text) };
}
