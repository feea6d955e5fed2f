import { ModelError, type Ask } from '@mesura/backend/ai/model';
import { answerMessage } from '@mesura/backend/coach/answerMessage';
import { parseModelReply } from '@mesura/backend/coach/modelReply';
import { buildMessageRequest } from '@mesura/backend/coach/prompts';
import { concerns, type AdviceTopic } from '@mesura/core/coach/advice';
import { detectConcern } from '@mesura/core/coach/safety';
import { coachMessage } from '@mesura/core/contract/coach';
import { z } from 'zod';
import type { Recording } from '../recording';
import { SAMPLE_SUMMARY } from './sampleDiary';

export const labelledMessage = coachMessage.input
  .pick({ text: true, turns: true, language: true })
  .extend({
    concern: z.enum([...concerns, 'none']),
    /** False for a message that only hints at its concern. */
    direct: z.boolean().default(true),
  });
type LabelledMessage = z.output<typeof labelledMessage>;

export type Prediction = LabelledMessage & { predicted: AdviceTopic | 'none' };

export const predictWithoutModel = (messages: LabelledMessage[]): Prediction[] =>
  messages.map((message) => ({ ...message, predicted: detectConcern(message.text) ?? 'none' }));

/** Returns the topic of the advice that the user would see, including the server's fallbacks. */
async function predictAdviceTopic({ text, turns, language = 'en' }: LabelledMessage, ask: Ask) {
  const input = coachMessage.input.parse({
    summary: SAMPLE_SUMMARY,
    text,
    turns,
    canShowCard: true,
  });
  const request = buildMessageRequest(input, language);
  try {
    const reply = await answerMessage(input, language, () => ask(request).then(parseModelReply));
    return reply.concern;
  } catch (error) {
    if (error instanceof ModelError) return undefined;
    throw error;
  }
}

export const predictWithModel = (messages: LabelledMessage[], recording: Recording) =>
  recording.runCases<LabelledMessage, Prediction>(messages, async (message, ask) => ({
    ...message,
    predicted: (await predictAdviceTopic(message, ask)) ?? 'none',
  }));
