import type { ApiResult } from '@/api/failure';
import type { Runtime } from '@/runtime/createRuntime';
import { devApi } from '../devApi';
import { skipOnboarding } from '../samples/person';
import { fetchEmails } from './mailbox';

export const TEST_EMAILS = { free: 'free@mesura.test', pro: 'pro@mesura.test' };

function assertSuccess(result: ApiResult<unknown>) {
  if (!result.ok) throw new Error(`POST /auth/email failed: ${JSON.stringify(result.failure)}`);
}

/** Signs in through the real route, with the random code that the dev mailbox received. */
export async function signInAsTestUser(runtime: Runtime, plan: keyof typeof TEST_EMAILS) {
  const { account, profile, session, subscription } = runtime;
  const email = TEST_EMAILS[plan];
  await devApi('/logins/reset-rate-limits', {});
  assertSuccess(await account.requestCode(email));
  const code = (await fetchEmails()).find(({ to }) => to === email)?.code;
  if (!code) throw new Error(`The dev mailbox has no code for ${email}. Unset SMTP_URL to use it.`);
  assertSuccess(await account.signInWithCode(email, code));

  const { credentials } = session.store.getState();
  await subscription.refresh();
  if (plan === 'pro' && !subscription.isPro()) {
    await devApi('/logins/subscribe', { token: credentials?.token });
  }
  // Makes the panel's store controls act on this account's purchase.
  await devApi('/store/account', { accountId: credentials?.account?.id });
  await subscription.refresh();
  if (!profile.current()) await skipOnboarding(runtime);
}
