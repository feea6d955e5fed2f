import { z } from 'zod';
import {
  MAX_TURN_COUNT,
  MESSAGE_MAX_LENGTH,
  RECENT_DAY_COUNT,
  SUMMARY_MAX_LENGTH,
} from '../coach/limits';
import { languages } from '../language';
import { unitSystems } from '../units';
import { requestId } from './allowance';
import { defineEndpoint } from './endpoint';

export const signedNutrients = z.object({
  kcal: z.number(),
  proteinG: z.number(),
  carbsG: z.number(),
  fatG: z.number(),
});

/** The server forwards it to the model unread, so the app can add fields without a deployment. */
export const coachSummary = z
  .union([z.record(z.string(), z.unknown()), z.string()])
  .refine((summary) => JSON.stringify(summary).length <= SUMMARY_MAX_LENGTH, {
    error: `Expected summary to be at most ${SUMMARY_MAX_LENGTH} characters as JSON`,
  })
  .describe("Today's totals, the goal, the fasting state and the weight trend.");

const recentDays = z
  .array(
    z.object({
      date: z.iso.date(),
      targetKcal: z.number(),
      eaten: signedNutrients.nullable(),
      fastedHours: z.number().nullable(),
      weight: z.number().nullable(),
    }),
  )
  .max(RECENT_DAY_COUNT);

const coachContext = z.object({
  summary: coachSummary,
  language: z.enum(languages).optional().describe('Defaults to the Accept-Language header.'),
  units: z.enum(unitSystems).default('metric'),
  requestId,
});

export const coachMessage = defineEndpoint({
  method: 'POST',
  path: '/coach/messages',
  summary: "Answers a question from a summary of the user's day. Nothing is stored.",
  auth: 'required',
  input: coachContext.extend({
    text: z.string().trim().min(1).max(MESSAGE_MAX_LENGTH),
    turns: z
      .array(
        z.object({
          role: z.enum(['user', 'assistant']),
          text: z.string().min(1).max(MESSAGE_MAX_LENGTH),
        }),
      )
      .max(MAX_TURN_COUNT)
      .default([])
      .describe('Earlier messages, oldest first.'),
    recentDays: recentDays.optional().describe('The 14 days before today. Ignored without Pro.'),
  }),
  reply: z.object({
    text: z.string().describe('Starts with fixed safety advice if the message needs it.'),
  }),
});
export type CoachMessageInput = z.input<typeof coachMessage.input>;

export const coachReview = defineEndpoint({
  method: 'POST',
  path: '/coach/review',
  summary: 'Reviews the last seven days against the seven before. Needs Pro.',
  auth: 'required',
  input: coachContext.extend({
    recentDays: recentDays.min(1).describe('The 14 days before today, oldest first.'),
  }),
  reply: z.object({ text: z.string() }),
});
export type CoachReviewInput = z.input<typeof coachReview.input>;
