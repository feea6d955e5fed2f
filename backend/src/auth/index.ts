import { randomUUID } from 'node:crypto';
import { authDevice } from '@mesura/core/contract/auth';
import type { Context } from '../context';
import { accounts } from '../db/schema/accounts';
import { startSession } from './sessions';

export function serveAuth({ serve, db, now }: Context) {
  serve(authDevice, () =>
    db.transaction(async (sql) => {
      const id = randomUUID();
      await sql.insert(accounts).values({ id, createdAt: now() });
      return { token: await startSession(sql, id, now()) };
    }),
  );
}
