import assert from 'node:assert';
import { eq, inArray, sql as statement } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../db/database';
import { accounts, oneTimeSecrets, type Account } from '../db/schema/accounts';
import { rateCounters } from '../db/schema/rateLimits';
import type { AppleUser } from './AppleIdentity';
import { hashToken } from './sessions';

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

/** Deletes the account, the rows that cascade from it and the rows keyed by its hashed id or email. */
export async function deleteAccountRows(sql: Transaction, accountId: string) {
  const [account] = await sql.delete(accounts).where(eq(accounts.id, accountId)).returning();
  const hashes = (account?.email ? [accountId, account.email] : [accountId]).map(hashToken);
  await sql.delete(rateCounters).where(inArray(rateCounters.subjectHash, hashes));
  if (account?.email) {
    await sql.delete(oneTimeSecrets).where(eq(oneTimeSecrets.holderHash, hashToken(account.email)));
  }
  return account;
}
