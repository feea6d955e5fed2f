import { authEmail } from '@mesura/core/contract/auth';
import type { Context } from '../context';
import { composeCodeEmail } from '../mail/codeEmail';
import { upsertEmailAccount } from './accounts';
import { completeSignIn } from './completeSignIn';
import { issueEmailCode, redeemEmailCode, type CodeRequest } from './emailCodes';

export function serveEmailSignIn(context: Context) {
  const { serve, mail, now } = context;

  serve(authEmail, async ({ input: { email, code }, caller, language, request }) => {
    const codeRequest: CodeRequest = { purpose: 'sign_in', email, request };
    if (code === undefined) {
      const newCode = await issueEmailCode(context, codeRequest);
      await mail.send(composeCodeEmail(email, newCode, language));
      return { sent: true as const };
    }

    return redeemEmailCode(context, codeRequest, code, async (sql) => {
      const account = await upsertEmailAccount(sql, email, now());
      return completeSignIn(context, sql, account, caller);
    });
  });
}
