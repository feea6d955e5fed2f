import { randomBytes, randomUUID } from 'node:crypto';
import type { Database } from '@mesura/backend/db/database';
import {
  InvalidReceiptError,
  type StoreReport,
  type StoreVerifier,
} from '@mesura/backend/subscription/storeVerifier';
import { appStoreNotification, verifyReceipt } from '@mesura/core/contract/subscription';
import { deriveEntitlement, grantsPro } from '@mesura/core/subscription/entitlement';
import { planIds } from '@mesura/core/subscription/plans';
import type { FastifyInstance } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { DevClock } from '../clock';
import { buildPurchase, startPeriod, storeEvents } from './lifecycle';
import { openStoreAccount } from './storeAccount';

const eventRequest = z.object({
  event: z.enum([...storeEvents, 'buy', 'signOut']),
  plan: z.enum(planIds).default('yearly'),
  trial: z.boolean().default(false),
  orderId: z.string().optional(),
});

/** A fake App Store. Its signing key is random and only its own verifier knows it. */
export async function createLocalStore({ db, clock }: { db: Database; clock: DevClock }) {
  const signingKey = new Uint8Array(randomBytes(32));
  const account = await openStoreAccount(db, clock);
  let isVerificationAvailable = true;

  const signReport = (report: StoreReport) =>
    new SignJWT({ report }).setProtectedHeader({ alg: 'HS256' }).sign(signingKey);

  function requireVerification() {
    if (!isVerificationAvailable) throw new Error('Local store verification is disabled');
  }

  async function verifyToken(token: string) {
    requireVerification();
    const { payload } = await jwtVerify<{ report: StoreReport }>(token, signingKey).catch(() => {
      throw new InvalidReceiptError('invalid signature');
    });
    return payload.report;
  }

  const verifier: StoreVerifier = {
    verifyReceipt: verifyToken,
    verifyNotification: verifyToken,
    async fetchReport(purchase) {
      requireVerification();
      const current = account.readReport();
      return current?.purchase.id === purchase.id ? current : { purchase };
    },
  };

  async function describeAccount() {
    const now = clock.now().getTime();
    const report = account.readReport();
    if (!report) return { token: null, entitlement: null };
    const entitlement = deriveEntitlement(report.purchase, now);
    return {
      token: grantsPro(entitlement, now) ? await signReport(report) : null,
      entitlement,
    };
  }

  async function sendNotification(app: FastifyInstance) {
    const report = account.readReport();
    if (!report) return;
    const payload = { signedPayload: await signReport(report) };
    await app.inject({ method: 'POST', url: appStoreNotification.path, payload });
  }

  return {
    deps: { verifiers: { app_store: verifier } },
    addRoutes(app: FastifyInstance) {
      app.get('/dev/store', describeAccount);
      app.post('/dev/store', async (request) => {
        const { event, ...order } = eventRequest.parse(request.body);
        if (event === 'buy') account.placeOrder(order);
        else if (event === 'signOut') account.signOut();
        else account.applyEvent(event);
        await sendNotification(app);
        return describeAccount();
      });
      app.post('/dev/store/account', async (request) => {
        const { accountId } = z.object({ accountId: z.uuid() }).parse(request.body);
        await account.switchAccount(accountId);
        return describeAccount();
      });
      app.get('/dev/store/verification', async () => ({ available: isVerificationAvailable }));
      app.post('/dev/store/verification', async (request) => {
        const { available } = z.object({ available: z.boolean() }).parse(request.body);
        isVerificationAvailable = available;
        return { available };
      });
    },
    /** Uploads a new yearly receipt for `sessionToken`, independent of the shared store account. */
    async subscribe(app: FastifyInstance, sessionToken: string) {
      const now = clock.now().getTime();
      const subscription = startPeriod(randomUUID(), { plan: 'yearly', trial: false }, now);
      const token = await signReport({ purchase: buildPurchase(subscription, now) });
      const { statusCode } = await app.inject({
        method: 'POST',
        url: verifyReceipt.path,
        headers: { authorization: `Bearer ${sessionToken}` },
        payload: { store: 'app_store', token, takeOver: true },
      });
      if (statusCode !== 200) throw new Error(`Receipt upload returned status ${statusCode}`);
    },
  };
}
