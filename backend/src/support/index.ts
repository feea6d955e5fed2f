import { randomUUID } from 'node:crypto';
import { listSupportMessages, sendSupportMessage } from '@mesura/core/contract/support';
import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import type { Context } from '../context';
import { announceMessage } from './announce';
import { serveEventStream } from './eventStream';
import { serveInbox } from './inbox';
import { readMessagePage, storeUserMessage } from './messages';

const MESSAGE_RATE_RULES = [
  { name: 'support_hourly', limit: 60, windowMs: HOUR_MS },
  { name: 'support_daily', limit: 200, windowMs: DAY_MS },
];

export async function serveSupport(context: Context) {
  const { serve, db, rateLimits, now } = context;

  serve(sendSupportMessage, async ({ caller: { accountId }, input, language, request }) => {
    for (const rule of MESSAGE_RATE_RULES) await rateLimits.take(rule, accountId);
    const { message, isNew, previousThread } = await storeUserMessage(
      db,
      {
        accountId,
        language,
        id: input.id ?? randomUUID(),
        text: input.text,
        errorLog: input.errorLog,
      },
      now(),
    );
    if (isNew) {
      // Not awaited: the message is stored, so slow or failed SMTP must not fail the request.
      announceMessage(context, previousThread).catch((error: unknown) => {
        request.log.error({ err: error }, 'support announcement failed');
      });
    }
    return message;
  });

  serve(listSupportMessages, ({ caller, input }) =>
    readMessagePage(db, caller.accountId, input.since ?? 0),
  );

  serveEventStream(context);
  await serveInbox(context);
}
