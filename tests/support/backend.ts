import { createScratchDatabase } from '@mesura/dev-backend/postgres';
import { startDevBackend, type DevBackendOptions } from '@mesura/dev-backend/startDevBackend';
import { createApiUser } from './apiUser';

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

async function startWithUsers(options: DevBackendOptions) {
  const backend = await startDevBackend(options);
  const as = (token?: string) => createApiUser(backend.app, token);

  return {
    ...backend,
    /** The holder of that token, or a stranger with none. */
    as,
    guest: async () => as((await as().post('/auth/device')).json().token),
    /** Signs in with the code from the mailbox, as that guest if one is given. */
    async signIn(email: string, guest = as()) {
      await guest.post('/auth/email', { email });
      const reply = await guest.post('/auth/email', {
        email,
        code: backend.mailbox.codeFor(email),
      });
      const { token, account } = reply.json();
      if (!token) throw new Error(`Sign-in failed: ${reply.body}`);
      return { ...as(token), accountId: account.id };
    },
  };
}

/** The dev backend on a free port, with a database of its own that `close` drops. */
export async function startTestBackend(options: Omit<DevBackendOptions, 'databaseUrl'> = {}) {
  const database = await createScratchDatabase();
  const backend = await startWithUsers({ ...options, databaseUrl: database.url });
  const running = [backend];

  return {
    ...backend,
    databaseUrl: database.url,
    /** Another backend on the same database, with stand-ins of its own. It closes with this one. */
    async startSibling(databaseUrl = database.url) {
      const sibling = await startWithUsers({ ...options, databaseUrl });
      sibling.clock.set(backend.clock.now());
      running.push(sibling);
      return sibling;
    },
    async close() {
      await Promise.all(running.map((each) => each.close()));
      await database.drop();
    },
  };
}
