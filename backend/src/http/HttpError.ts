import type { Problem } from '@mesura/core/contract/problem';

/** A refusal whose message is safe to send. Any other error is answered without its message. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Omit<Problem, 'code' | 'message' | 'traceId'> = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const tooSoon = (seconds: number) =>
  new HttpError(429, 'rate_limited', 'Too many requests. Wait, then try again.', {
    reason: 'rate',
    retryAfterSeconds: Math.ceil(seconds),
  });

export const notConfigured = (feature: string) =>
  new HttpError(503, 'not_configured', `${feature} is not set up on this server.`);

export const createUnauthorizedError = () =>
  new HttpError(401, 'unauthorized', 'Send a valid token as a Bearer header.');
