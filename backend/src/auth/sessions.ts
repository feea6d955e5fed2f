import { createHash, randomBytes } from 'node:crypto';
import { eq, sql as statement } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { definePreparedQuery, type Sql } from '../db/database';
import { accounts, sessions, type Account } from '../db/schema/accounts';
import { createUnauthorizedError } from '../http/HttpError';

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

const selectSessionAccount = definePreparedQuery((sql) =>
  sql
    .select({ id: accounts.id, email: accounts.email, appleUserId: accounts.appleUserId })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.tokenHash, placeholder('tokenHash')))
    .prepare('select_session_account'),
);

export async function findCaller(sql: Sql, request: FastifyRequest): Promise<Caller | undefined> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) return undefined;
  const [account] = await selectSessionAccount(sql).execute({ tokenHash: hashToken(token) });
  return account && { accountId: account.id, isGuest: isGuestAccount(account), token };
}

export async function requireCaller(sql: Sql, request: FastifyRequest): Promise<Caller> {
  const caller = await findCaller(sql, request);
  if (!caller) throw createUnauthorizedError();
  return caller;
}
