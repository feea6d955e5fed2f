import type { Problem } from '@mesura/core/contract/problem';

/** A refusal whose message is safe to send. Any other error is answered without its message. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Pick<Problem, 'reason' | 'retryAfterSeconds'> = {},
  ) {
    super(message);
  }
}
