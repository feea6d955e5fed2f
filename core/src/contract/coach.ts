import { z } from 'zod';
import { adviceTopics } from '../coach/advice';
import {
  COACH_NOTE_MAX_LENGTH,
  MAX_FREQUENT_FOODS,
  MAX_NOTE_COUNT,
  MAX_TURN_COUNT,
  MESSAGE_MAX_LENGTH,
  RECENT_DAY_COUNT,
  SUMMARY_MAX_LENGTH,
} from '../coach/limits';
import { NAME_MAX_LENGTH } from '../diary/portion';
import { FAST_HOURS_RANGE } from '../fasting/plan';
import { languages } from '../language';
import { slots } from '../nutrition';
import { unitSystems } from '../units';
import { requestId } from './allowance';
import { dietaryRestrictions, ingredient } from './diet';
import { defineEndpoint } from './endpoint';

export const signedNutrients = z.object({
  kcal: z.number(),
  proteinG: z.number(),
  carbsG: z.number(),
  fatG: z.number(),
});

/** The server reads only `restrictions`, so the app can add fields without a deployment. */
export const coachSummary = z
  .union([z.record(z.string(), z.unknown()), z.string()])
  .refine((summary) => JSON.stringify(summary).length <= SUMMARY_MAX_LENGTH, {
    error: `Expected summary to be at most ${SUMMARY_MAX_LENGTH} characters as JSON`,
  })
  .describe("Today's log, the goal, the fasting state and the weight trend. See docs/coach.md.");

const recentDays = z
  .array(
    z.object({
      date: z.iso.date(),
      targetKcal: z.number(),
      eaten: signedNutrients.nullable(),
      isComplete: z.boolean().optional(),
      fastedHours: z.number().nullable(),
      weight: z.number().nullable(),
    }),
  )
  .max(RECENT_DAY_COUNT);

const proContext = z.object({
  recentDays: recentDays.describe('The 14 days before today. Ignored without Pro.'),
  expenditureKcal: z.number().nullable().describe('Estimated daily. Ignored without Pro.'),
  frequentFoods: z
    .array(z.object({ name: z.string().max(NAME_MAX_LENGTH), count: z.int() }))
    .max(MAX_FREQUENT_FOODS)
    .describe('The most logged foods of those days. Ignored without Pro.'),
  notes: z
    .array(z.string().max(COACH_NOTE_MAX_LENGTH))
    .max(MAX_NOTE_COUNT)
    .describe("The user's notes for the coach. Ignored without Pro."),
});
export type ProContext = z.infer<typeof proContext>;

export const cardScreens = [
  'scan',
  'search',
  'fasting',
  'weight',
  'water',
  'progress',
  'pantry',
  'goals',
  'diet',
  'reminders',
  'settings',
  'sources',
  'support',
] as const;
export type CardScreen = (typeof cardScreens)[number];

export const coachCard = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('meal'),
    name: z.string().min(1),
    slot: z.enum(slots).optional(),
    ingredients: z.array(ingredient).min(1),
    /** What the server checked the ingredients against. */
    restrictions: dietaryRestrictions.optional(),
  }),
  z.object({
    type: z.literal('fast'),
    hours: z.int().min(FAST_HOURS_RANGE.min).max(FAST_HOURS_RANGE.max),
  }),
  z.object({ type: z.literal('screen'), screen: z.enum(cardScreens) }),
]);
export type CoachCard = z.infer<typeof coachCard>;
export type MealCard = Extract<CoachCard, { type: 'meal' }>;

const coachReply = z.object({
  text: z.string().describe('Starts with fixed safety advice if the message needs it.'),
  concern: z.enum(adviceTopics).optional().describe('The topic of that advice.'),
  card: coachCard
    .optional()
    .describe('A meal to log, a fast to start or a screen to open. Never with a concern.'),
  conflicts: dietaryRestrictions
    .optional()
    .describe("The summary's restrictions that exclude a food named in the text."),
});
export type CoachReply = z.infer<typeof coachReply>;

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
    canShowCard: z.boolean().optional().describe('Without it, the reply has no card.'),
    ...proContext.partial().shape,
  }),
  reply: coachReply,
});
export type CoachMessageInput = z.input<typeof coachMessage.input>;

export const coachReview = defineEndpoint({
  method: 'POST',
  path: '/coach/review',
  summary: 'For app 1.0.0: reviews the last seven days against the seven before. Needs Pro.',
  auth: 'required',
  input: coachContext.extend({
    recentDays: recentDays.min(1).describe('The 14 days before today, oldest first.'),
  }),
  reply: z.object({ text: z.string() }),
});
