import {
  ACCOUNT_DELETED,
  PRO_REQUIRED,
  problem,
  type LimitReason,
} from '@mesura/core/contract/problem';
import type { Instant } from '@mesura/core/days';

export type ApiFailure =
  | { kind: 'offline' | 'unreachable' | 'timeout' | 'cancelled' }
  | { kind: 'unauthorized'; isAccountDeleted?: boolean }
  | { kind: 'proRequired' | 'invalidReply' }
  | { kind: 'limit'; reason: LimitReason; retryAfterSeconds?: number }
  /** The server's daily AI budget for users without Pro. */
  | { kind: 'budgetSpent'; resetsAt: Instant }
  /** `rejected`: the request itself was refused. `unavailable`: the same request may work later. */
  | { kind: 'rejected' | 'unavailable'; status: number; code?: string; retryAfterSeconds?: number };

export type ApiResult<Value> = { ok: true; value: Value } | { ok: false; failure: ApiFailure };

export const failed = (failure: ApiFailure) => ({ ok: false, failure }) as const;

export function failureOf(status: number, body: unknown): ApiFailure {
  const {
    code,
    reason = 'rate',
    retryAfterSeconds,
    budgetResetsAt,
  } = problem.safeParse(body).data ?? {};
  if (code === ACCOUNT_DELETED) return { kind: 'unauthorized', isAccountDeleted: true };
  // A proxy or a Wi-Fi sign-in page can answer 401 too; only our own ends the session.
  if (status === 401 && code) return { kind: 'unauthorized' };
  if (status === 429) return { kind: 'limit', reason, retryAfterSeconds };
  if (budgetResetsAt) return { kind: 'budgetSpent', resetsAt: budgetResetsAt };
  if (code === PRO_REQUIRED) return { kind: 'proRequired' };
  return {
    kind: status >= 500 || !code ? 'unavailable' : 'rejected',
    status,
    code,
    retryAfterSeconds,
  };
}
