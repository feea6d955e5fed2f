import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { escapeIdentifier } from 'pg';
import { startTestBackend, type TestBackend } from '../../../tests/support/backend';
import type { Database } from '../db/database';

/** Starts one backend for the enclosing suite and returns its getter. */
export function setUpBackend(options?: Parameters<typeof startTestBackend>[0]) {
  let backend: TestBackend;
  beforeAll(async () => {
    backend = await startTestBackend(options);
    // Midday, so that no test crosses a UTC midnight unless it advances the clock.
    backend.clock.set('2027-01-07T12:00:00Z');
  });
  afterEach(() => backend.model.reset());
  afterAll(() => backend.close());
  return () => backend;
}

export const createEmail = () => `${randomUUID()}@mesura.test`;

/** Every row of every table, as JSON. */
export async function dumpDatabase({ $client }: Database) {
  const tables = await $client.query<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await $client.query(`SELECT * FROM ${escapeIdentifier(tablename)}`);
    rowsByTable[tablename] = rows;
  }
  return JSON.stringify(rowsByTable);
}

/** Sets every existing counter of `ruleName`, so that a test reaches a limit in few requests. */
export async function setRateCount({ $client }: Database, ruleName: string, count: number) {
  await $client.query('UPDATE rate_counters SET count = $1 WHERE rule = $2', [count, ruleName]);
}

/** Polls `condition` until it is true. Jest's test timeout is the upper bound. */
export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  while (!(await condition())) await sleep(10, undefined, { ref: false });
}

export async function createProUser(backend: TestBackend) {
  const user = await backend.guest();
  await backend.store.subscribe(backend.app, user.token);
  return user;
}
