import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const SUPPORT_TEXT_MAX_LENGTH = 4000;
export const ERROR_LOG_MAX_LENGTH = 16_000;

/** A server-sent event stream. An event has no content: it tells the client to fetch the thread. */
export const SUPPORT_EVENTS_PATH = '/support/events';
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const supportText = z
  .string()
  .overwrite((text) => text.replace(/\r\n/g, '\n'))
  .trim()
  .min(1)
  .max(SUPPORT_TEXT_MAX_LENGTH);

const supportMessage = z.object({
  id: z.string(),
  role: z.enum(['user', 'team']),
  text: z.string(),
  createdAt: z.number().describe('Milliseconds since the epoch.'),
});
export type SupportMessage = z.infer<typeof supportMessage>;

export const sendSupportMessage = defineEndpoint({
  method: 'POST',
  path: '/support/messages',
  summary: "Adds a message to the caller's support thread.",
  auth: 'required',
  input: z.object({
    id: z.uuid().optional().describe('A repeated id returns the stored message and adds nothing.'),
    text: supportText,
    errorLog: z
      .string()
      .min(1)
      .max(ERROR_LOG_MAX_LENGTH)
      .optional()
      .describe("The app's error log. It is shown in the team's inbox, and never returned."),
  }),
  reply: supportMessage,
});

export const listSupportMessages = defineEndpoint({
  method: 'GET',
  path: '/support/messages',
  summary: "Returns one page of the caller's support thread.",
  auth: 'required',
  input: z.object({
    since: z
      .union([
        z.iso.datetime({ offset: true }).transform(Date.parse),
        z.coerce.number().int().nonnegative(),
      ])
      .optional()
      .describe('The previous `cursor`, or a time in epoch milliseconds or ISO 8601.'),
  }),
  reply: z.object({ messages: z.array(supportMessage), cursor: z.number(), hasMore: z.boolean() }),
});
