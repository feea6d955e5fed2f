import { z } from 'zod';
import { weekAverages } from '../checkIn/report';
import { goals } from '../targets';
import { unitSystems } from '../units';
import { defineEndpoint } from './endpoint';
import { mealIdeas } from './ideas';

export const checkInFocus = defineEndpoint({
  method: 'POST',
  path: '/coach/check-in',
  summary: "Writes a weekly check-in's paragraph from the week's averages. Needs Pro.",
  auth: 'required',
  input: mealIdeas.input.pick({ restrictions: true, requestId: true }).extend({
    goal: z.enum(goals),
    units: z.enum(unitSystems).default('metric'),
    averages: weekAverages,
    fastDayCount: z.int().min(0).max(7),
    weightChange: z
      .number()
      .nullable()
      .describe('Over the week, in kg or lb according to `units`.'),
  }),
  reply: z.object({ text: z.string() }),
});
export type CheckInFocusInput = z.output<typeof checkInFocus.input>;
