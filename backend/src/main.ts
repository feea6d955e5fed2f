import { createAppleIdentity } from './adapters/appleIdentity';
import { createChatModel } from './adapters/chatCompletions';
import { createSmtpMail } from './adapters/smtp';
import { openDatabase } from './db/database';
import { buildServer } from './server';
import { readSettings, SettingsError, type Settings } from './settings';
import { createSubscriptionDeps } from './subscription/deps';

const IDLE_CHECK_INTERVAL_MS = 250;

async function connectToDatabase({ databaseUrl, databasePoolSize }: Settings) {
  try {
    return await openDatabase(databaseUrl, databasePoolSize);
  } catch (error) {
    // No request has been handled yet, so the message cannot contain user input.
    const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
    throw new SettingsError(`Cannot open the database at DATABASE_URL: ${message || code}`);
  }
}

async function main() {
  const settings = readSettings(process.env);
  const subscription = createSubscriptionDeps(process.env);
  const db = await connectToDatabase(settings);
  const app = await buildServer({
    settings,
    db,
    model: createChatModel(settings.model),
    mail: createSmtpMail(settings.smtp),
    appleIdentity: settings.appleSignIn && createAppleIdentity(settings.appleSignIn),
    now: () => new Date(),
    subscription,
  });

  async function stopServer() {
    // `close` ends only the connections that are idle now; the rest would wait out their keep-alive.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    await app.close();
    await db.$client.end();
  }
  // npm forwards a terminal's SIGINT, so the same signal can arrive twice.
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (shutdown ??= stopServer()));

  await app.listen({ port: settings.port, host: settings.host });
}

main().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
