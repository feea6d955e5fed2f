import { PassThrough } from 'node:stream';
import { EVENT_STREAM_TYPE, type StreamEventName } from '@mesura/core/contract/endpoint';
import type { FastifyError, FastifyReply } from 'fastify';
import { reportError } from './handleError';

/**
 * Answers with the items that `produceReply` sends and then its result, as server-sent events. The
 * response starts at the first event, so an earlier failure is thrown and keeps its HTTP status.
 */
export async function streamResponse(
  reply: FastifyReply,
  produceReply: (sendItem: (item: unknown) => void) => Promise<unknown>,
) {
  const stream = new PassThrough();
  let hasStarted = false;

  function sendEvent(name: StreamEventName, data: unknown) {
    if (!hasStarted)
      void reply.type(EVENT_STREAM_TYPE).header('x-accel-buffering', 'no').send(stream);
    hasStarted = true;
    if (stream.writable) stream.write(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
  }

  try {
    sendEvent('reply', await produceReply((item) => sendEvent('item', item)));
  } catch (error) {
    if (!hasStarted) throw error;
    const { status, problem } = reportError(error as FastifyError, reply);
    sendEvent('error', { status, ...problem });
  }
  stream.end();
  return reply;
}
