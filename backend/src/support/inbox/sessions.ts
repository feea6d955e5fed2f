import { createHmac } from 'node:crypto';
import { HOUR_MS } from '@mesura/core/days';
import { parse as parseCookies, serialize as serializeCookie } from 'cookie';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { hashToken, newToken } from '../../auth/sessions';
import type { Context } from '../../context';
import { inboxSessions } from '../../db/schema/support';
import { INBOX_PATH } from './paths';

const COOKIE_NAME = 'mesura_inbox';
export const SESSION_LIFETIME_MS = 8 * HOUR_MS;

export interface InboxSession {
  tokenHash: string;
  email: string;
  /** Every form submitted in this session must include it. */
  csrfToken: string;
}

export type InboxSessions = ReturnType<typeof createInboxSessions>;

export function createInboxSessions({ db, settings, now }: Context) {
  function setCookie(reply: FastifyReply, value: string, lifetimeMs: number) {
    const cookie = serializeCookie(COOKIE_NAME, value, {
      path: INBOX_PATH,
      maxAge: lifetimeMs / 1000,
      httpOnly: true,
      // Lax rather than Strict, so that the link in an announcement email opens the thread.
      sameSite: 'lax',
      secure: !settings.publicUrl?.startsWith('http://'),
    });
    reply.header('set-cookie', cookie);
  }

  async function findSession(request: FastifyRequest): Promise<InboxSession | undefined> {
    const token = parseCookies(request.headers.cookie ?? '')[COOKIE_NAME];
    if (!token) return undefined;
    const [row] = await db
      .select({ tokenHash: inboxSessions.tokenHash, email: inboxSessions.email })
      .from(inboxSessions)
      .where(
        and(eq(inboxSessions.tokenHash, hashToken(token)), gt(inboxSessions.expiresAt, now())),
      );
    // Checked on every request, so that removing an address from the setting ends its access.
    if (!row || !settings.supportTeamEmails.includes(row.email)) return undefined;
    return { ...row, csrfToken: createHmac('sha256', token).update('csrf').digest('base64url') };
  }

  return {
    findSession,
    /** Returns the session only if `csrfToken` belongs to it. */
    async authenticateForm(request: FastifyRequest, csrfToken = '') {
      const session = await findSession(request);
      // Comparing hashes keeps the comparison time independent of the expected token.
      return session && hashToken(csrfToken) === hashToken(session.csrfToken) ? session : undefined;
    },
    async startSession(reply: FastifyReply, email: string) {
      const token = newToken();
      const expiresAt = new Date(now().getTime() + SESSION_LIFETIME_MS);
      await db.insert(inboxSessions).values({ tokenHash: hashToken(token), email, expiresAt });
      setCookie(reply, token, SESSION_LIFETIME_MS);
    },
    async endSession(reply: FastifyReply, { tokenHash }: InboxSession) {
      await db.delete(inboxSessions).where(eq(inboxSessions.tokenHash, tokenHash));
      setCookie(reply, '', 0);
    },
  };
}
