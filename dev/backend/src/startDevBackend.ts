import type { AddressInfo } from 'node:net';
import cors from '@fastify/cors';
import { createAppleIdentity } from '@mesura/backend/adapters/appleIdentity';
import { createChatModel } from '@mesura/backend/adapters/chatCompletions';
import { createSmtpMail } from '@mesura/backend/adapters/smtp';
import { openDatabase } from '@mesura/backend/db/database';
import { buildServer } from '@mesura/backend/server';
import { readSettings, type Env } from '@mesura/backend/settings';
import { addBudgetRoutes } from './budgetRoutes';
import { createDevClock } from './clock';
import { startFakeApple } from './fakeApple';
import { addLabelRoutes } from './labels/routes';
import { createLogBuffer } from './logBuffer';
import { startMailbox } from './mailbox';
import { startScriptedModel } from './model';
import { addPanelRoutes } from './panelRoutes';
import { addPlateRoutes } from './plates/routes';
import type { Replay } from './replay/loadReplay';
import { addReplayRoutes } from './replay/routes';
import { createLocalStore } from './store';

export const DEV_TEAM_EMAIL = 'team@mesura.test';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export interface DevBackendOptions {
  databaseUrl: string;
  /** Settings such as `AI_BASE_URL`; whatever is missing gets a stand-in. */
  env?: Env;
  host?: string;
  port?: number;
  /** Recorded replies, which the scripted model prefers to its scripts. */
  replay?: Replay;
  /** The pace of the scripted model's streams. By default they are sent at once. */
  tokensPerSecond?: number;
  /** Receives log lines at level warn or above. */
  onLogWarning?: (line: string) => void;
}

/** The real server with stand-ins handed in, and their controls under `/dev`. */
export async function startDevBackend({
  databaseUrl,
  env = {},
  host = '127.0.0.1',
  port = 0,
  replay,
  tokensPerSecond,
  onLogWarning,
}: DevBackendOptions) {
  const [model, mailbox, apple] = await Promise.all([
    startScriptedModel(replay?.findReply, tokensPerSecond),
    startMailbox(),
    startFakeApple(),
  ]);
  const log = createLogBuffer(onLogWarning);
  const scripted = !env.AI_BASE_URL || replay !== undefined;
  const settings = readSettings({
    SUPPORT_TEAM_EMAILS: DEV_TEAM_EMAIL,
    ...env,
    DATABASE_URL: databaseUrl,
    ...(scripted && model.env),
    ...(!env.SMTP_URL && mailbox.env),
  });
  const db = await openDatabase(databaseUrl, settings.databasePoolSize);
  const clock = createDevClock();
  const store = await createLocalStore({ db, clock });

  const app = await buildServer({
    settings,
    db,
    now: clock.now,
    model: createChatModel(settings.model),
    mail: createSmtpMail(settings.smtp),
    subscription: store.deps,
    appleIdentity: settings.appleSignIn
      ? createAppleIdentity(settings.appleSignIn)
      : apple.identity,
    logStream: log,
  });
  // Phones need no CORS, so only this entry lets a browser in.
  await app.register(cors, { origin: LOOPBACK_ORIGIN, methods: ['GET', 'POST', 'DELETE'] });
  clock.addRoutes(app);
  store.addRoutes(app);
  addPlateRoutes(app, model, replay);
  addReplayRoutes(app, replay?.photos ?? []);
  addLabelRoutes(app);
  apple.addRoutes(app);
  addBudgetRoutes(app, { db, now: clock.now, settings });
  addPanelRoutes(app, { db, clock, store });
  app.get('/dev/model', async () => ({ scripted }));
  app.get('/dev/mailbox', async () => mailbox.letters);
  await app.listen({ host, port });

  return {
    app,
    db,
    settings,
    clock,
    store,
    model,
    mailbox,
    apple,
    log,
    url: `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`,
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await Promise.all([db.$client.end(), model.close(), mailbox.close(), apple.close()]);
    },
  };
}
