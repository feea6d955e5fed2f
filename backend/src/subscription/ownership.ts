import type { Purchase } from '@mesura/core/subscription/purchase';
import { and, eq, isNull } from 'drizzle-orm';
import { isGuestAccount } from '../auth/sessions';
import type { Transaction } from '../db/database';
import { accounts, type Account } from '../db/schema/accounts';
import { purchaseLinks, purchases } from '../db/schema/purchases';
import { matchPurchase } from './queries';

type PurchaseReference = Pick<Purchase, 'store' | 'id'>;

export interface Claim {
  accountId: string;
  /**
   * `ifUnowned` never affects an owned purchase. `restore` shares it if either side is a guest.
   * `takeOver` also moves it between two signed-in accounts.
   */
  mode: 'ifUnowned' | 'restore' | 'takeOver';
}

export interface ClaimResult {
  needsTakeOver?: boolean;
  formerOwner?: Account;
}

const matchLinks = ({ store, id }: PurchaseReference) =>
  and(eq(purchaseLinks.store, store), eq(purchaseLinks.purchaseId, id));

async function findAccount(sql: Transaction, accountId: string) {
  const [account] = await sql.select().from(accounts).where(eq(accounts.id, accountId));
  return account;
}

/** Locks the purchase, so that concurrent claims apply serially. */
async function findOwner(sql: Transaction, purchase: PurchaseReference) {
  const [row] = await sql.select().from(purchases).where(matchPurchase(purchase)).for('update');
  return row?.accountId ? findAccount(sql, row.accountId) : undefined;
}

async function setOwner(sql: Transaction, purchase: PurchaseReference, accountId: string) {
  await sql.update(purchases).set({ accountId }).where(matchPurchase(purchase));
  await sql
    .delete(purchaseLinks)
    .where(and(matchLinks(purchase), eq(purchaseLinks.accountId, accountId)));
}

const insertLink = (
  sql: Transaction,
  { store, id }: PurchaseReference,
  link: { accountId: string; transferredAt?: Date },
) =>
  sql
    .insert(purchaseLinks)
    .values({ store, purchaseId: id, ...link })
    .onConflictDoNothing();

/** A purchase serves at most one signed-in account, and every guest who restored it. */
export async function claimPurchase(
  sql: Transaction,
  purchase: PurchaseReference,
  { accountId, mode }: Claim,
  now: Date,
): Promise<ClaimResult> {
  const owner = await findOwner(sql, purchase);
  if (!owner) {
    await setOwner(sql, purchase, accountId);
    return {};
  }
  if (owner.id === accountId || mode === 'ifUnowned') return {};

  const claimant = await findAccount(sql, accountId);
  if (claimant && isGuestAccount(claimant)) {
    await insertLink(sql, purchase, { accountId });
    return {};
  }
  if (isGuestAccount(owner)) {
    await setOwner(sql, purchase, accountId);
    await insertLink(sql, purchase, { accountId: owner.id });
    return {};
  }

  if (mode === 'restore') return { needsTakeOver: true };
  await setOwner(sql, purchase, accountId);
  await insertLink(sql, purchase, { accountId: owner.id, transferredAt: now });
  return { formerOwner: owner };
}

/** The ids of the accounts that `purchase` serves, with the owner first. */
export async function listServedAccountIds(sql: Transaction, purchase: PurchaseReference) {
  const owner = await findOwner(sql, purchase);
  const links = await sql
    .select()
    .from(purchaseLinks)
    .where(and(matchLinks(purchase), isNull(purchaseLinks.transferredAt)));
  const guestIds = links.map(({ accountId }) => accountId);
  return owner ? [owner.id, ...guestIds] : guestIds;
}
