import { createDevClock } from '@mesura/dev-backend/clock';
import { createScratchDatabase } from '@mesura/dev-backend/postgres';
import { createApiUser } from '../../../../tests/support/apiUser';
import { createChatModel } from '../../adapters/chatCompletions';
import { createSmtpMail } from '../../adapters/smtp';
import { openDatabase } from '../../db/database';
import { buildServer } from '../../server';
import { readSettings } from '../../settings';
import type { SubscriptionDeps } from '../deps';
import { reconcilePurchases } from '../reconcile';

/** The production server, with no dev routes, on a scratch database. Its model is never called. */
export async function startStoreBackend(subscription: SubscriptionDeps, clock = createDevClock()) {
  const database = await createScratchDatabase();
  const settings = readSettings({
    DATABASE_URL: database.url,
    AI_BASE_URL: 'http://127.0.0.1:0/v1',
    AI_MODEL: 'unused',
  });
  const db = await openDatabase(database.url);
  const mail = createSmtpMail(settings.smtp);
  const app = await buildServer({
    settings,
    db,
    now: clock.now,
    model: createChatModel(settings.model),
    mail,
    subscription,
    logStream: { write() {} },
  });

  return {
    app,
    createGuest: async () =>
      createApiUser(app, (await createApiUser(app).post('/auth/device')).json().token),
    runHourlyJob: () => reconcilePurchases({ app, db, mail, now: clock.now, subscription }),
    async close() {
      await app.close();
      await db.$client.end();
      await database.drop();
    },
  };
}

export const uploadReceipt = (user, token, overrides = {}) =>
  user.post('/subscription/receipts', { store: 'app_store', token, takeOver: true, ...overrides });

export const fetchEntitlement = async (user) =>
  (await user.get('/subscription')).json().entitlement;

/** As the allowance ledger sees it: only Pro has no scan limit. */
export const isPro = async (user) => (await user.get('/allowance')).json().scans.limit === null;
