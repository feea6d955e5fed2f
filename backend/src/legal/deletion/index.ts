import formBody from '@fastify/formbody';
import { emailAddress, INVALID_CODE, signInCode } from '@mesura/core/contract/auth';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { purgeAccount } from '../../auth/accountDeletion';
import { issueEmailCode, verifyEmailCode } from '../../auth/emailCodes';
import type { Context } from '../../context';
import { accounts } from '../../db/schema/accounts';
import { HttpError } from '../../http/HttpError';
import { sendPage } from '../../http/page';
import { readForm } from '../../http/readForm';
import { composeCodeEmail } from '../../mail/codeEmail';
import { getPageLanguage } from '../getPageLanguage';
import { renderDeletionPage, type FormError, type FormState } from './renderDeletionPage';
import { translations } from './translations';

const DELETION_PATH = '/legal/delete-account';

const STATUS_BY_ERROR: Record<FormError, number> = {
  invalidEmail: 400,
  invalidCode: 400,
  rateLimited: 429,
  mailUnavailable: 503,
};

/** Converts an expected error to a form error. Rethrows any other. */
function classifyError(error: unknown): FormError {
  if (!(error instanceof HttpError)) throw error;
  if (error.details.retryAfterSeconds) return 'rateLimited';
  return error.code === INVALID_CODE ? 'invalidCode' : 'mailUnavailable';
}

/** Every address gets a code, so the response does not reveal whether it has an account. */
async function sendCode(
  context: Context,
  request: FastifyRequest,
  email: string,
): Promise<FormState> {
  const language = getPageLanguage(request);
  try {
    const code = await issueEmailCode(context, { purpose: 'deletion', email, request });
    await context.mail.send(composeCodeEmail(email, code, language, translations[language].mail));
    return { step: 'code', email };
  } catch (error) {
    return { step: 'email', email, error: classifyError(error) };
  }
}

async function confirmDeletion(
  context: Context,
  request: FastifyRequest,
  email: string,
  codeInput: string,
): Promise<FormState> {
  const code = signInCode.safeParse(codeInput).data;
  if (!code) return { step: 'code', email, error: 'invalidCode' };
  try {
    await verifyEmailCode(context, { purpose: 'deletion', email, request }, code);
  } catch (error) {
    return { step: 'code', email, error: classifyError(error) };
  }

  const [account] = await context.db.select().from(accounts).where(eq(accounts.email, email));
  if (!account) return { step: 'notFound', email };
  await purgeAccount(context, account.id, request.log);
  return { step: 'deleted', email };
}

async function submitForm(context: Context, request: FastifyRequest): Promise<FormState> {
  const form = readForm(request);
  const email = emailAddress.safeParse(form.email).data;
  if (!email) return { step: 'email', email: form.email ?? '', error: 'invalidEmail' };
  if (form.code === undefined) return sendCode(context, request, email);
  return confirmDeletion(context, request, email, form.code);
}

/** Account deletion without the app. The plugin scope keeps form parsing off the API. */
export async function serveDeletionPage(context: Context) {
  await context.app.register(async (app) => {
    await app.register(formBody);
    app.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });

    app.get(DELETION_PATH, (request, reply) =>
      sendPage(reply, renderDeletionPage({ step: 'email', email: '' }, getPageLanguage(request))),
    );
    app.post(DELETION_PATH, async (request, reply) => {
      const state = await submitForm(context, request);
      if (state.error) reply.status(STATUS_BY_ERROR[state.error]);
      return sendPage(reply, renderDeletionPage(state, getPageLanguage(request)));
    });
  });
}
