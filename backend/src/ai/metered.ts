import { createHash, randomUUID } from 'node:crypto';
import { PRO_REQUIRED } from '@mesura/core/contract/problem';
import pLimit from 'p-limit';
import { reserve, settleCall, type CallOutcome } from '../allowance/ledger';
import type { StorageContext } from '../db/StorageContext';
import { getClientAddress } from '../http/clientAddress';
import { HttpError } from '../http/HttpError';
import type { Visit } from '../http/serve';
import { findProPurchaseKey } from '../subscription/loadEntitlement';
import type { SubscriptionContext } from '../subscription/reconcile';
import { BudgetSpentError, spendBudget, type BudgetContext } from './budget';
import { aiFeatures, type AiFeature } from './features';
import type { Ask, Model } from './model';

/** How long a reservation outlives its call's deadline, for the charge to be written. */
const SETTLING_MS = 5000;

type MeteringContext = BudgetContext & SubscriptionContext & StorageContext & { model: Model };
type AiVisit = Visit & { input: object & { requestId?: string }; files?: Buffer[] };

interface Admission {
  isPro: boolean;
  /** Uses the allowance at once, even if the work then fails. For a partial result that was sent. */
  charge: () => void;
}

/** Runs a route's work with the model. Only a chargeable result uses the allowance. */
export type Metered = <Result>(
  call: AiVisit,
  feature: AiFeature,
  work: (ask: Ask, admission: Admission) => Promise<Result>,
  isChargeable?: (result: Result) => boolean,
) => Promise<Result>;

/**
 * Keyed with the server's secret, so that the database cannot confirm a guess. The caller is not
 * part of a key, so a retry still matches after a sign-in or a sign-out.
 */
function buildCallKeys(
  { hashIdentifier }: MeteringContext,
  { input, files = [] }: AiVisit,
  feature: AiFeature,
) {
  const hashPhoto = (photo: Buffer) =>
    hashIdentifier(createHash('sha256').update(photo).digest('base64url'));
  // The first photo identifies the scan, so a fix that adds a photo is still included in it.
  const [photoKey = null, ...otherPhotoKeys] = files.map(hashPhoto);
  const requestKey = input.requestId
    ? hashIdentifier(JSON.stringify([feature, input, photoKey, ...otherPhotoKeys]))
    : randomUUID();
  return { photoKey, requestKey };
}

export function createMetered(context: MeteringContext): Metered {
  const { db, model, now, settings } = context;
  // A burst of AI calls gets a quarter of the pool, so other routes never queue behind it.
  const limitQueries = pLimit(Math.max(1, Math.floor(settings.databasePoolSize / 4)));

  async function admitCall(call: AiVisit, feature: AiFeature, timeoutMs: number) {
    const { accountId } = call.caller;
    // Not limited, because it may wait for a store's API.
    const purchaseKey = await findProPurchaseKey(context, accountId);
    const pro = purchaseKey !== null;
    if (aiFeatures[feature].needsPro && !pro) {
      throw new HttpError(403, PRO_REQUIRED, 'This needs Mesura Pro.');
    }
    const attempt = { accountId, feature, purchaseKey, ...buildCallKeys(context, call, feature) };
    const holdMs = timeoutMs + SETTLING_MS;
    const id = await limitQueries(() =>
      reserve(db, { timeZone: call.timeZone, attempt, holdMs }, now()),
    );
    return { id, pro };
  }

  return async (call, feature, work, isChargeable = () => true) => {
    const timeoutMs = aiFeatures[feature].timeoutMs ?? settings.model.scanTimeoutMs;
    // On Node 20, AbortSignal.any lets an AbortSignal.timeout be collected before it fires.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    const signal = AbortSignal.any([call.signal, deadline.signal]);
    const clientAddress = getClientAddress(call.request);
    let reservation: string | undefined;
    let outcome: CallOutcome = 'failed';
    let settlement: Promise<void> | undefined;

    // If this fails the reservation lapses uncharged, and the user still gets the answer.
    const settleOnce = (id: string, finalOutcome: CallOutcome) =>
      (settlement ??= limitQueries(() => settleCall(db, id, finalOutcome)).catch((err: unknown) =>
        call.request.log.error({ err }, 'call not settled'),
      ));

    try {
      const { id, pro } = await admitCall(call, feature, timeoutMs);
      reservation = id;
      const tier = pro ? 'pro' : call.caller.isGuest ? 'guest' : 'free';
      const ask: Ask = async (request, onText) => {
        await limitQueries(() => spendBudget(context, tier, clientAddress));
        return model.complete(request, signal, onText);
      };
      const charge = () => void settleOnce(id, call.signal.aborted ? 'failed' : 'succeeded');
      const result = await work(ask, { isPro: pro, charge });
      if (!call.signal.aborted && isChargeable(result)) outcome = 'succeeded';
      return result;
    } catch (error) {
      if (error instanceof BudgetSpentError) outcome = 'refused';
      throw error;
    } finally {
      clearTimeout(timer);
      if (reservation) await settleOnce(reservation, outcome);
    }
  };
}
