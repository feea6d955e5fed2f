import { SUPPORT_TEXT_MAX_LENGTH, supportText } from '@mesura/core/contract/support';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { sendPage } from '../../http/page';
import { readForm } from '../../http/readForm';
import { storeTeamReply } from '../messages';
import { getThreadPath, INBOX_PATH, parseThreadId } from './paths';
import { findConversation, listThreads } from './queries';
import type { InboxSessions } from './sessions';
import type { RejectedReply } from './views/conversation';
import { renderEmailPage, renderNoticePage } from './views/dialogPages';
import { renderInboxPage } from './views/inboxPage';

const THREAD_ROUTE = getThreadPath(':threadId');
const INVALID_REPLY_MESSAGE = `Write a reply of 1 to ${SUPPORT_TEXT_MAX_LENGTH} characters.`;
const MISSING_THREAD_NOTICE = {
  title: 'Conversation not found',
  message: 'The person deleted their account, or signed in and it joined their other conversation.',
};
const EXPIRED_SESSION_NOTICE = {
  title: 'Your session has ended',
  message: 'Copy your reply, then sign in again to send it.',
};

const listQuery = z.object({ page: z.coerce.number().int().min(1).max(100_000).catch(1) });
const replyForm = z.object({ id: z.uuid(), text: supportText });

export function addThreadRoutes(
  app: FastifyInstance,
  { db, now }: Context,
  sessions: InboxSessions,
) {
  async function sendInbox(
    request: FastifyRequest,
    reply: FastifyReply,
    rejectedReply?: RejectedReply,
  ) {
    const threadId = parseThreadId(request.params);
    const session = await sessions.findSession(request);
    if (!session) return sendPage(reply, renderEmailPage({ threadId }));

    const conversation = threadId ? await findConversation(db, threadId) : undefined;
    if (request.routeOptions.url === THREAD_ROUTE && !conversation) {
      return sendPage(
        reply.status(404),
        renderNoticePage(MISSING_THREAD_NOTICE, rejectedReply?.text),
      );
    }
    const list = await listThreads(db, listQuery.parse(request.query).page);
    return sendPage(
      reply,
      renderInboxPage({ session, list, conversation, rejectedReply, now: now() }),
    );
  }

  app.get(INBOX_PATH, (request, reply) => sendInbox(request, reply));
  app.get(THREAD_ROUTE, (request, reply) => sendInbox(request, reply));

  app.post(THREAD_ROUTE, async (request, reply) => {
    const threadId = parseThreadId(request.params);
    const { csrfToken, id, text = '' } = readForm(request);
    if (!(await sessions.authenticateForm(request, csrfToken))) {
      const page = renderNoticePage({ ...EXPIRED_SESSION_NOTICE, threadId }, text);
      return sendPage(reply.status(403), page);
    }

    const message = replyForm.safeParse({ id, text }).data;
    if (threadId && message && (await storeTeamReply(db, threadId, message, now()))) {
      return reply.redirect(getThreadPath(threadId), 303);
    }
    return sendInbox(request, reply.status(400), { text, error: INVALID_REPLY_MESSAGE });
  });
}
