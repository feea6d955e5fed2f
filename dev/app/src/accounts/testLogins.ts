import type { ApiResult } from '@/api/failure';
import type { RuntimeHost } from '@/runtime/host';
import { devApi } from '../devApi';
import { skipOnboarding } from '../samples/person';
import { fetchEmails } from './mailbox';

export const TEST_EMAILS = { free: 'free@mesura.test', pro: 'pro@mesura.test' };

function assertSuccess(result: ApiResult<unknown>) {
  if (!result.ok) throw new Error(`POST /auth/email failed: ${JSON.stringify(result.failure)}`);
}

/** Signs in through the real route, with the random code that the dev mailbox received. */
export async function signInAsTestUser(host: RuntimeHost, plan: keyof typeof TEST_EMAILS) {
  const { account } = await host.openRuntime();
  const email = TEST_EMAILS[plan];
  await devApi('/logins/reset-rate-limits', {});
  assertSuccess(await account.requestCode(email));
  const code = (await fetchEmails()).find(({ to }) => to === email)?.code;
  if (!code) throw new Error(`The dev mailbox has no code for ${email}. Unset SMTP_URL to use it.`);
  assertSuccess(await account.signInWithCode(email, code));

  // Signing in may have opened another diary, which has its own runtime.
  const runtime = await host.openRuntime();
  const { profile, session, subscription } = runtime;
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
