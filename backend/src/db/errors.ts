import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
/** Connection failure, a read-only standby, deadlock, exhausted resources and shutdown. */
const TRANSIENT_SQLSTATE = /^(08|25006|40|53|57)/;

export class DatabaseConnectionError extends Error {
  constructor(cause: unknown) {
    super('Cannot connect to PostgreSQL', { cause });
  }
}

/** True if the same statement may succeed later. */
export function isTransientDatabaseError(error: unknown) {
  if (error instanceof DatabaseConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  // Any other cause is a socket error or a timeout: PostgreSQL did not answer.
  if (!(error.cause instanceof DatabaseError)) return true;
  return TRANSIENT_SQLSTATE.test(error.cause.code ?? '');
}

/** True if a statement referenced an account that was deleted after the request was authenticated. */
export function isDeletedAccountError({ cause }: Error) {
  if (!(cause instanceof DatabaseError) || cause.code !== FOREIGN_KEY_VIOLATION) return false;
  return cause.constraint?.endsWith('_accounts_id_fk') ?? false;
}
