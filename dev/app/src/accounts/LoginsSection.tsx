import { authSignOut } from '@mesura/core/contract/auth';
import { useStore } from 'zustand';
import { useRuntime } from '@/runtime/context';
import { useRuntimeHost } from '../hostContext';
import { Action, Actions, Note, Section } from '../panel/parts';
import { signInAsTestUser, TEST_EMAILS } from './testLogins';

export function LoginsSection() {
  const host = useRuntimeHost();
  const runtime = useRuntime();
  const email = useStore(runtime.session.store, (state) => state.credentials?.account?.email);

  /** Revokes the token on the server only, then makes a request that gets a 401. */
  async function revokeSession() {
    await runtime.api.call(authSignOut, {});
    await runtime.subscription.refresh();
  }

  return (
    <Section title="Test logins">
      <Actions>
        <Action
          label="Free user"
          selected={email === TEST_EMAILS.free}
          onPress={() => signInAsTestUser(host, 'free')}
        />
        <Action
          label="Pro user"
          selected={email === TEST_EMAILS.pro}
          onPress={() => signInAsTestUser(host, 'pro')}
        />
        <Action label="Revoke session (401)" onPress={revokeSession} />
      </Actions>
      <Note>
        They sign in as {TEST_EMAILS.free} and {TEST_EMAILS.pro} with a real emailed code. Each has
        its own diary: load the sample month in one, then switch.
      </Note>
    </Section>
  );
}
