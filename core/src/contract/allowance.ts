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
  summary: "Reports today's photo scans and coach messages.",
  auth: 'required',
  input: z.object({}),
  reply: z.object({
    scans: meter,
    coach: meter,
    resetsAt: z.number().describe('Milliseconds since the epoch.'),
  }),
});
