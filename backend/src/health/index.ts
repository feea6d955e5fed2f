import { getHealth } from '@mesura/core/contract/health';
import type { Context } from '../context';
import { HttpError } from '../http/HttpError';

export function serveHealth({ serve, db }: Context) {
  serve(getHealth, async () => {
    await db.$client.query('SELECT 1').catch(() => {
      throw new HttpError(503, 'database_unavailable', 'The database is not answering.');
    });
    return { status: 'ready' as const };
  });
}
