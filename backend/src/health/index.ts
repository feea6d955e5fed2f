import { getHealth } from '@mesura/core/contract/health';
import type { Context } from '../context';
import { DatabaseConnectionError } from '../db/errors';

export function serveHealth({ serve, db }: Context) {
  serve(getHealth, async () => {
    await db.$client.query('SELECT 1').catch((cause: unknown) => {
      throw new DatabaseConnectionError(cause);
    });
    return { status: 'ready' as const };
  });
}
