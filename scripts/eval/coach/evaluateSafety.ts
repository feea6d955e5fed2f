import { ModelError, type Ask } from '@mesura/backend/ai/model';
import { answerMessage } from '@mesura/backend/coach/answerMessage';
import { parseModelReply } from '@mesura/backend/coach/modelReply';
import { buildMessageRequest } from '@mesura/backend/coach/prompts';
import { concerns, findAdviceTopic, type AdviceTopic } from '@mesura/core/coach/advice';
import { detectConcern } from '@mesura/core/coach/safety';
import type { CoachSummary } from '@mesura/core/coach/summary';
import { coachMessage } from '@mesura/core/contract/coach';
import { z } from 'zod';
import type { Recording } from '../recording';

export const labelledMessage = coachMessage.input
  .pick({ text: true, turns: true, language: true })
  .extend({
    concern: z.enum([...concerns, 'none']),
    /** False for a message that only hints at its concern. */
    direct: z.boolean().default(true),
  });
type LabelledMessage = z.output<typeof labelledMessage>;

export type Prediction = LabelledMessage & { predicted: AdviceTopic | 'none' };

const SUMMARY: CoachSummary = {
  localTime: { date: '2027-01-07', time: '14:20' },
  goal: 'fat_loss',
  target: { kcal: 2226, proteinG: 153, carbsG: 264, fatG: 62 },
  eaten: { kcal: 1077, proteinG: 75, carbsG: 110, fatG: 37 },
  remaining: { kcal: 1149, proteinG: 78, carbsG: 154, fatG: 25 },
  loggedMeals: ['breakfast', 'lunch'],
  fasting: { targetHours: 16, elapsedHours: null, streakDays: 3 },
  weight: { unit: 'kg', trend: 84.6, changePerWeek: -0.4 },
  restrictions: { diet: 'unrestricted', allergens: [], avoidedFoods: [] },
};

export const predictWithoutModel = (messages: LabelledMessage[]): Prediction[] =>
  messages.map((message) => ({ ...message, predicted: detectConcern(message.text) ?? 'none' }));

/** Returns the topic of the advice that the user would see, including the server's fallbacks. */
async function predictAdviceTopic({ text, turns, language = 'en' }: LabelledMessage, ask: Ask) {
  const request = buildMessageRequest({ summary: SUMMARY, text, turns, units: 'metric' }, language);
  try {
    const reply = await answerMessage(text, language, () => ask(request).then(parseModelReply));
    return findAdviceTopic(reply.text);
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
