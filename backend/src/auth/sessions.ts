import { createHash, randomBytes } from 'node:crypto';
import { ACCOUNT_DELETED } from '@mesura/core/contract/problem';
import { DAY_MS } from '@mesura/core/days';
import { and, eq, inArray, isNotNull, lte, or, sql as statement } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { definePreparedQuery, type Sql } from '../db/database';
import { accounts, sessions, sessionTombstones, type Account } from '../db/schema/accounts';
import type { StorageContext } from '../db/StorageContext';
import { createUnauthorizedError, HttpError } from '../http/HttpError';

/** Does not apply to a guest, who could not sign in again to reach their purchase or messages. */
const IDLE_TIMEOUT_MS = 90 * DAY_MS;

export interface Caller {
  accountId: string;
  isGuest: boolean;
  token: string;
}

export const newToken = () => randomBytes(32).toString('base64url');
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

export const isGuestAccount = ({ email, appleUserId }: Pick<Account, 'email' | 'appleUserId'>) =>
  !email && !appleUserId;

const { placeholder } = statement;

const insertSession = definePreparedQuery((sql) =>
  sql
    .insert(sessions)
    .values({
      tokenHash: placeholder('tokenHash'),
      accountId: placeholder('accountId'),
      createdAt: placeholder('now'),
      lastUsedAt: placeholder('now'),
    })
    .prepare('insert_session'),
);

export async function startSession(sql: Sql, accountId: string, now: Date): Promise<string> {
  const token = newToken();
  await insertSession(sql).execute({ tokenHash: hashToken(token), accountId, now });
  return token;
}

export async function revokeSession(sql: Sql, token: string) {
  await sql.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function deleteIdleSessions(sql: Sql, now: Date) {
  const isIdle = lte(sessions.lastUsedAt, new Date(now.getTime() - IDLE_TIMEOUT_MS));
  const registeredIds = sql
    .select({ id: accounts.id })
    .from(accounts)
    .where(or(isNotNull(accounts.email), isNotNull(accounts.appleUserId)));
  await sql.delete(sessions).where(and(isIdle, inArray(sessions.accountId, registeredIds)));
}

/** Call it before deleting `accountId`. */
export async function insertSessionTombstones(
  { hashIdentifier, now }: StorageContext,
  sql: Sql,
  accountId: string,
) {
  const rows = await sql.select().from(sessions).where(eq(sessions.accountId, accountId));
  if (rows.length === 0) return;
  const expiresAt = new Date(now().getTime() + IDLE_TIMEOUT_MS);
  await sql
    .insert(sessionTombstones)
    .values(rows.map(({ tokenHash }) => ({ sessionHash: hashIdentifier(tokenHash), expiresAt })))
    .onConflictDoNothing();
}

const selectSessionAccount = definePreparedQuery((sql) =>
  sql
    .select({
      id: accounts.id,
      email: accounts.email,
      appleUserId: accounts.appleUserId,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.tokenHash, placeholder('tokenHash')))
    .prepare('select_session_account'),
);

const readBearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export async function findCaller(
  { db, now }: StorageContext,
  request: FastifyRequest,
): Promise<Caller | undefined> {
  const token = readBearerToken(request);
  if (!token) return undefined;
  const tokenHash = hashToken(token);
  const [account] = await selectSessionAccount(db).execute({ tokenHash });
  if (!account) return undefined;

  const isGuest = isGuestAccount(account);
  const idleMs = now().getTime() - account.lastUsedAt.getTime();
  if (!isGuest && idleMs >= IDLE_TIMEOUT_MS) return undefined;
  if (!isGuest && idleMs >= DAY_MS) {
    await db.update(sessions).set({ lastUsedAt: now() }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { accountId: account.id, isGuest, token };
}

/** True if the token of `request` belonged to an account that has been deleted. */
export async function isCallerDeleted(
  { db, hashIdentifier }: StorageContext,
  request: FastifyRequest,
) {
  const token = readBearerToken(request);
  if (!token) return false;
  const sessionHash = hashIdentifier(hashToken(token));
  return (await db.$count(sessionTombstones, eq(sessionTombstones.sessionHash, sessionHash))) > 0;
}

export async function requireCaller(
  context: StorageContext,
  request: FastifyRequest,
): Promise<Caller> {
  const caller = await findCaller(context, request);
  if (caller) return caller;
  if (await isCallerDeleted(context, request)) {
    throw new HttpError(401, ACCOUNT_DELETED, "The token's account has been deleted.");
  }
  throw createUnauthorizedError();
}
