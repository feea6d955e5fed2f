import { MINUTE_MS } from '@mesura/core/days';
import type { Context } from '../context';
import type { SupportThread } from '../db/schema/support';
import { getThreadPath } from './inbox/paths';

const BURST_WINDOW_MS = 15 * MINUTE_MS;

/** Consecutive unanswered messages that are close in time share one announcement. */
function isPartOfBurst({ unansweredSince, lastCursor }: SupportThread, now: Date) {
  return unansweredSince !== null && now.getTime() - lastCursor < BURST_WINDOW_MS;
}

/** Emails the team a link to the thread. The email has neither the text nor the sender. */
export async function announceMessage(
  { mail, settings, now }: Context,
  previousThread: SupportThread,
) {
  if (isPartOfBurst(previousThread, now())) return;
  const path = getThreadPath(previousThread.id);
  // The request's Host header is not used for the link, because the sender controls it.
  const link = settings.publicUrl ? new URL(path, settings.publicUrl).href : path;
  await Promise.all(
    settings.supportTeamEmails.map((to) =>
      mail.send({
        to,
        subject: 'New message in the Mesura inbox',
        text: `Someone is waiting for a reply. Read their message in the inbox:\n\n${link}`,
      }),
    ),
  );
}
