import assert from 'node:assert';
import { eq, sql as statement } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../db/database';
import { accounts, type Account } from '../db/schema/accounts';
import { rateCounters } from '../db/schema/rateLimits';
import type { StorageContext } from '../db/StorageContext';
import type { AppleUser } from './AppleIdentity';
import { revokeSecrets } from './oneTimeSecrets';

const { placeholder } = statement;

const upsertAccountByEmail = definePreparedQuery((sql) =>
  sql
    .insert(accounts)
    .values({ email: placeholder('email'), createdAt: placeholder('now') })
    .onConflictDoUpdate({ target: accounts.email, set: { email: accounts.email } })
    .returning()
    .prepare('upsert_account_by_email'),
);

export async function insertAccount(sql: Transaction, values: typeof accounts.$inferInsert) {
  const [account] = await sql.insert(accounts).values(values).returning();
  assert(account, 'Expected INSERT INTO accounts to return a row');
  return account;
}

export async function upsertEmailAccount(sql: Transaction, email: string, now: Date) {
  const [account] = await upsertAccountByEmail(sql).execute({ email, now });
  assert(account, 'Expected the upsert into accounts to return a row');
  return account;
}

async function findOrCreateAppleAccount(
  sql: Transaction,
  { appleUserId, email }: AppleUser,
  now: Date,
) {
  const [existing] = await sql.select().from(accounts).where(eq(accounts.appleUserId, appleUserId));
  if (existing) return existing;

  // Both sign-in methods prove ownership of the address, so they share one account.
  const emailAccount = email ? await upsertEmailAccount(sql, email, now) : undefined;
  if (emailAccount && !emailAccount.appleUserId) return emailAccount;
  return insertAccount(sql, { appleUserId, createdAt: now });
}

export async function upsertAppleAccount(
  sql: Transaction,
  user: AppleUser & { refreshToken?: string },
  now: Date,
): Promise<Pick<Account, 'id' | 'email'>> {
  // Serializes concurrent first sign-ins, for which there is no row to lock yet.
  await sql.execute(
    statement`SELECT pg_advisory_xact_lock(hashtextextended(${user.appleUserId}, 0))`,
  );
  const account = await findOrCreateAppleAccount(sql, user, now);
  await sql
    .update(accounts)
    .set({ appleUserId: user.appleUserId, appleRefreshToken: user.refreshToken })
    .where(eq(accounts.id, account.id));
  return account;
}

/** Deletes the account and its rows. Its email's counters stay, so that no code limit is reset. */
export async function deleteAccountRows(
  context: StorageContext,
  sql: Transaction,
  accountId: string,
) {
  const [account] = await sql.delete(accounts).where(eq(accounts.id, accountId)).returning();
  await sql
    .delete(rateCounters)
    .where(eq(rateCounters.subjectHash, context.hashIdentifier(accountId)));
  if (account?.email) await revokeSecrets(context, sql, account.email);
  return account;
}
