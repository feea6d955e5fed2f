import { randomUUID } from 'node:crypto';
import type { Database } from '@mesura/backend/db/database';
import { purchases } from '@mesura/backend/db/schema/purchases';
import { desc, eq, like, type SQL } from 'drizzle-orm';
import type { DevClock } from '../clock';
import {
  applyEvent,
  buildPurchase,
  changePlan,
  isActive,
  startPeriod,
  type LocalSubscription,
  type Order,
  type StoreEvent,
} from './lifecycle';

const ID_PREFIX = 'local-';

async function loadSubscription(
  db: Database,
  condition: SQL,
): Promise<LocalSubscription | undefined> {
  const [row] = await db
    .select()
    .from(purchases)
    .where(condition)
    .orderBy(desc(purchases.checkedAt))
    .limit(1);
  if (!row) return undefined;
  const { id, periods, renewal } = row.purchase;
  const [period] = periods.sort((a, b) => b.asOf - a.asOf);
  return period && renewal && { id, period, renewal };
}

/** The one store account that every install shares, as phones share an Apple Account. */
export async function openStoreAccount(db: Database, clock: DevClock) {
  const getNow = () => clock.now().getTime();
  // Recovers the store account after a restart of the dev backend.
  let subscription = await loadSubscription(db, like(purchases.id, `${ID_PREFIX}%`));
  let lastReportedAt = 0;
  // Like `appAccountToken`, it is repeated in every later report.
  let lastOrderId: string | undefined;

  /** Each renewal starts when the previous period ended, however far the dev clock has moved. */
  function applyDueRenewals() {
    while (subscription?.renewal.intent === 'renew' && subscription.period.endsAt <= getNow()) {
      subscription = applyEvent(subscription, 'renew', subscription.period.endsAt);
    }
  }

  return {
    readReport() {
      applyDueRenewals();
      if (!subscription) return undefined;
      // Strictly increasing, because the dev clock can be set back.
      lastReportedAt = Math.max(getNow(), lastReportedAt + 1);
      return { purchase: buildPurchase(subscription, lastReportedAt), orderId: lastOrderId };
    },
    placeOrder({ plan, trial, orderId }: Order & { orderId?: string }) {
      lastOrderId = orderId;
      subscription =
        subscription && isActive(subscription, getNow())
          ? changePlan(subscription, plan, getNow())
          : startPeriod(
              ID_PREFIX + randomUUID(),
              { plan, trial: trial && !subscription },
              getNow(),
            );
    },
    applyEvent(event: StoreEvent) {
      subscription &&= applyEvent(subscription, event, getNow());
    },
    /** Switches to the store account that paid for Mesura account `accountId`, or to an empty one. */
    async switchAccount(accountId: string) {
      subscription = await loadSubscription(db, eq(purchases.accountId, accountId));
    },
    signOut() {
      subscription = undefined;
    },
  };
}
