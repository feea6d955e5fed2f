import { emailAddress, INVALID_CODE, signInCode } from '@mesura/core/contract/auth';
import type { FastifyInstance } from 'fastify';
import { issueEmailCode, verifyEmailCode } from '../../auth/emailCodes';
import type { Context } from '../../context';
import { HttpError } from '../../http/HttpError';
import { sendPage } from '../../http/page';
import { readForm } from '../../http/readForm';
import { composeCodeEmail } from '../../mail/codeEmail';
import {
  getReturnPath,
  INBOX_PATH,
  parseThreadId,
  REQUEST_CODE_PATH,
  SIGN_IN_PATH,
  SIGN_OUT_PATH,
} from './paths';
import type { InboxSessions } from './sessions';
import { renderCodePage, renderEmailPage } from './views/dialogPages';

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
const INVALID_CODE_MESSAGE = "That code isn't right, or it has expired.";

/** Converts an expected error to a status and a message for the form. Rethrows any other. */
function describeFailure(error: unknown) {
  if (!(error instanceof HttpError)) throw error;
  const { status, code, details } = error;
  if (!details.retryAfterSeconds)
    return { status, message: code === INVALID_CODE ? INVALID_CODE_MESSAGE : error.message };
  const minutes = Math.ceil(details.retryAfterSeconds / 60);
  return { status, message: `Too many tries. Try again in ${minutes} min.` };
}

export function addSignInRoutes(app: FastifyInstance, context: Context, sessions: InboxSessions) {
  const isTeamMember = (email: string) => context.settings.supportTeamEmails.includes(email);

  app.post(REQUEST_CODE_PATH, async (request, reply) => {
    const form = readForm(request);
    const threadId = parseThreadId(form);
    const email = emailAddress.safeParse(form.email).data;
    if (!email) {
      const page = renderEmailPage({ email: form.email, error: INVALID_EMAIL_MESSAGE, threadId });
      return sendPage(reply.status(400), page);
    }

    try {
      // Every address gets the same page and rate limits, but only a team address gets the email.
      const code = await issueEmailCode(context, { purpose: 'inbox', email, request });
      if (isTeamMember(email)) await context.mail.send(composeCodeEmail(email, code, 'en'));
    } catch (error) {
      const { status, message } = describeFailure(error);
      return sendPage(reply.status(status), renderEmailPage({ email, error: message, threadId }));
    }
    return sendPage(reply, renderCodePage({ email, threadId }));
  });

  app.post(SIGN_IN_PATH, async (request, reply) => {
    const form = readForm(request);
    const threadId = parseThreadId(form);
    const email = emailAddress.safeParse(form.email).data;
    const code = signInCode.safeParse(form.code).data;
    if (!email) return reply.redirect(getReturnPath(threadId), 303);
    if (!code) {
      const page = renderCodePage({ email, error: INVALID_CODE_MESSAGE, threadId });
      return sendPage(reply.status(400), page);
    }

    try {
      await verifyEmailCode(context, { purpose: 'inbox', email, request }, code);
    } catch (error) {
      const { status, message } = describeFailure(error);
      return sendPage(reply.status(status), renderCodePage({ email, error: message, threadId }));
    }
    if (isTeamMember(email)) await sessions.startSession(reply, email);
    return reply.redirect(getReturnPath(threadId), 303);
  });

  app.post(SIGN_OUT_PATH, async (request, reply) => {
    const session = await sessions.authenticateForm(request, readForm(request).csrfToken);
    if (session) await sessions.endSession(reply, session);
    return reply.redirect(INBOX_PATH, 303);
  });
}
