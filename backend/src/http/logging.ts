import { getStackFrames } from '@mesura/core/errors/stackFrames';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { PinoLoggerOptions } from 'fastify/types/logger';

/** Receives one JSON document per call. */
export interface LogStream {
  write(line: string): void;
}

const MAX_CAUSE_DEPTH = 4;
/** A code, or a parameter path such as `messages[1].content`. Prose does not match. */
const IDENTIFIER = /^[\w.:[\]-]{1,64}$/;

const readIdentifier = (value: unknown) =>
  typeof value === 'string' && IDENTIFIER.test(value) ? value : undefined;

/** Omits `message`: database, model and SMTP errors quote the user's input in it. */
export function serializeError(error: unknown, depth = 0): object | undefined {
  if (typeof error !== 'object' || error === null || depth > MAX_CAUSE_DEPTH) return undefined;
  const { code, param, finishReason, status, cause } = error as Record<string, unknown>;
  return {
    type: error.constructor?.name,
    code: readIdentifier(code),
    param: readIdentifier(param),
    finishReason: readIdentifier(finishReason),
    status: typeof status === 'number' ? status : undefined,
    frames: depth === 0 && error instanceof Error ? getStackFrames(error) : undefined,
    cause: serializeError(cause, depth + 1),
  };
}

/** The route's pattern. The URL is not logged, because it can contain user input. */
const formatRoute = (request: FastifyRequest) =>
  `${request.method} ${request.routeOptions.url ?? '(unmatched)'}`;

export function createLoggerOptions(stream: LogStream | undefined) {
  const serializers: PinoLoggerOptions['serializers'] = {
    err: (error: unknown) => serializeError(error),
    req: formatRoute,
  };
  return { stream, serializers };
}

export async function logResponse(request: FastifyRequest, reply: FastifyReply) {
  reply.log.info(
    {
      route: formatRoute(request),
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
}
