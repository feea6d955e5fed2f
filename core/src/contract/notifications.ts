import { z } from 'zod';
import {
  deliveryDays,
  MAX_RECENT_TEXT_COUNT,
  NOTIFICATION_BODY_MAX_LENGTH,
  NOTIFICATION_TITLE_MAX_LENGTH,
} from '../reminders/aiText';
import { AI_HORIZON_DAYS, MAX_AI_PER_DAY } from '../reminders/plan';
import { unitSystems } from '../units';
import { coachSummary } from './coach';
import { defineEndpoint } from './endpoint';

const delivery = z.object({
  day: z.enum(deliveryDays),
  time: z.iso.time({ precision: -1 }),
  isFasting: z.boolean().describe('Whether the fast in the summary is still short of its goal.'),
});
export type Delivery = z.infer<typeof delivery>;

export const generatedNotification = z.object({
  index: z.number().int().nonnegative().describe('The index of its delivery in the request.'),
  title: z.string().trim().min(1).max(NOTIFICATION_TITLE_MAX_LENGTH),
  body: z.string().trim().min(1).max(NOTIFICATION_BODY_MAX_LENGTH),
});
export type GeneratedNotification = z.infer<typeof generatedNotification>;

export const generateNotifications = defineEndpoint({
  method: 'POST',
  path: '/notifications',
  summary: "Writes a notification for each delivery time from the coach's summary. Needs Pro.",
  auth: 'required',
  input: z.object({
    summary: coachSummary,
    units: z.enum(unitSystems).default('metric'),
    deliveries: z
      .array(delivery)
      .min(1)
      .max(AI_HORIZON_DAYS * MAX_AI_PER_DAY),
    recentTexts: z
      .array(z.string().max(NOTIFICATION_BODY_MAX_LENGTH))
      .max(MAX_RECENT_TEXT_COUNT)
      .default([])
      .describe('Bodies of earlier notifications that must not be repeated, with figures masked.'),
  }),
  reply: z.object({ notifications: z.array(generatedNotification).min(1) }),
});
