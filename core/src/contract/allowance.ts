import { z } from 'zod';
import { defineEndpoint } from './endpoint';

/** An input field of every AI route. */
export const requestId = z
  .string()
  .min(1)
  .max(100)
  .optional()
  .describe('Sent again with the same body, it makes up to two retries free.');

const meter = z.object({
  used: z.number(),
  limit: z.number().nullable().describe('Null is no cap.'),
});

export const getAllowance = defineEndpoint({
  method: 'GET',
  path: '/allowance',
  summary: "Reports today's photo scans, coach messages and label photos.",
  auth: 'required',
  input: z.object({}),
  reply: z.object({
    scans: meter,
    coach: meter,
    labels: meter.optional(),
    resetsAt: z.number().describe('Milliseconds since the epoch.'),
  }),
});
