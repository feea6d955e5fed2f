import { sql as statement } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { Client } from 'pg';
import type { Database, Transaction } from '../db/database';
import { DatabaseConnectionError } from '../db/errors';

const CHANNEL = 'support_thread_changed';
const KEEP_ALIVE_DELAY_MS = 30_000;
export const MAX_SUBSCRIBERS_PER_ACCOUNT = 5;

interface Subscriber {
  onChange(): void;
  /** No further changes will be delivered, so the client has to reconnect. */
  onClose(): void;
}

/** PostgreSQL delivers the notification to every backend when the transaction commits. */
export async function publishThreadChange(sql: Transaction, accountId: string) {
  await sql.execute(statement`SELECT pg_notify(${CHANNEL}, ${accountId})`);
}

/**
 * Shares one LISTEN connection among all subscribers of this process. Notifications are lost while
 * it is down, so a disconnect closes every subscriber, and the next `connect` opens a new one.
 */
export function createThreadListener(db: Database, log: FastifyBaseLogger) {
  const subscribersByAccount = new Map<string, Subscriber[]>();
  let connection: Promise<Client> | undefined;

  async function openConnection() {
    const client = new Client({
      ...db.$client.options,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('notification', ({ payload: accountId = '' }) => {
      subscribersByAccount.get(accountId)?.forEach((subscriber) => subscriber.onChange());
    });
    client.on('error', (error) => log.warn({ err: error }, 'LISTEN connection failed'));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      await client.end();
      connection = undefined;
      throw new DatabaseConnectionError(error);
    }
    client.once('end', () => {
      connection = undefined;
      [...subscribersByAccount.values()].flat().forEach((subscriber) => subscriber.onClose());
    });
    return client;
  }

  function unsubscribe(accountId: string, subscriber: Subscriber) {
    const remaining = subscribersByAccount.get(accountId)?.filter((other) => other !== subscriber);
    if (remaining?.length) subscribersByAccount.set(accountId, remaining);
    else subscribersByAccount.delete(accountId);
  }

  return {
    /** Resolves once notifications are being received. Await it immediately before `subscribe`. */
    async connect() {
      await (connection ??= openConnection());
    },
    /** Returns the unsubscribe function. Past the per-account limit, the oldest is closed. */
    subscribe(accountId: string, subscriber: Subscriber) {
      const subscribers = [...(subscribersByAccount.get(accountId) ?? []), subscriber];
      if (subscribers.length > MAX_SUBSCRIBERS_PER_ACCOUNT) subscribers.shift()?.onClose();
      subscribersByAccount.set(accountId, subscribers);
      return () => unsubscribe(accountId, subscriber);
    },
    async disconnect() {
      const client = await connection?.catch(() => undefined);
      await client?.end();
    },
  };
}
