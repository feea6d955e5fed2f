import type { Problem } from '@mesura/core/contract/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDeletedAccountError, isTransientDatabaseError } from '../db/errors';
import { createUnauthorizedError, HttpError } from './HttpError';

function convertToHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  if (isDeletedAccountError(error)) return createUnauthorizedError();
  if (isTransientDatabaseError(error)) {
    return new HttpError(503, 'database_unavailable', 'The database is not answering.');
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new HttpError(413, 'too_large', 'The request is too large.');
  if (status < 500) return new HttpError(status, 'invalid_request', 'The request is malformed.');
  return new HttpError(500, 'internal', 'Something went wrong on our side.');
}

/** Logs `error`, and returns the status and body that describe it to the client. */
export function reportError(error: FastifyError | HttpError, reply: FastifyReply) {
  const { status, code, message, details } = convertToHttpError(error);
  // Adds the code to the line that `logResponse` writes.
  reply.log = reply.log.child({ errorCode: code });
  if (status >= 500) reply.log.error({ err: error }, 'request failed');
  const problem: Problem = { code, message, traceId: reply.request.id, ...details };
  return { status, problem };
}

export function handleError(
  error: FastifyError | HttpError,
  _request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, problem } = reportError(error, reply);
  if (problem.retryAfterSeconds) reply.header('retry-after', problem.retryAfterSeconds);
  return reply.status(status).send(problem);
}
