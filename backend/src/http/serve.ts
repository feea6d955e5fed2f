import { EVENT_STREAM_TYPE, TIME_ZONE_HEADER, type Endpoint } from '@mesura/core/contract/endpoint';
import { HOUR_MS, isTimeZone } from '@mesura/core/days';
import { preferredLanguage, type Language } from '@mesura/core/language';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findCaller, requireCaller, type Caller } from '../auth/sessions';
import type { StorageContext } from '../db/StorageContext';
import type { RateLimits } from '../rateLimits';
import { ClientDisconnectedError } from './ClientDisconnectedError';
import { HttpError } from './HttpError';
import { storable } from './storable';
import { streamResponse } from './streamResponse';
import { createUploadReader, type Shrink } from './upload';

// A photo is decoded before the allowance is asked, and that work needs a bound of its own.
const UPLOADS = { name: 'uploads', limit: 300, windowMs: HOUR_MS };

/** Who is asking, and how they want to be answered. */
export interface Visit<Who = Caller> {
  caller: Who;
  language: Language;
  timeZone: string;
  /** Aborts when the client hangs up. */
  signal: AbortSignal;
  request: FastifyRequest;
}

type CallerOf<Target extends Endpoint> = Target['auth'] extends 'required'
  ? Caller
  : Caller | undefined;

export type Call<Target extends Endpoint> = Visit<CallerOf<Target>> & {
  input: z.output<Target['input']>;
  files: Target extends { file: object } ? [Buffer, ...Buffer[]] : undefined;
  /** Defined if the endpoint has a `streamItem` and the client accepts an event stream. */
  sendItem?: (item: z.input<Target['streamItem']>) => void;
};

export type Serve = <Target extends Endpoint>(
  endpoint: Target,
  handle: (call: Call<Target>) => Promise<z.input<Target['reply']>>,
  /** `shrink` turns each upload into the file that is handled, so the original can be freed. */
  options?: { shrink?: Shrink },
) => void;

function hangUpSignal(reply: FastifyReply) {
  const hangUp = new AbortController();
  reply.raw.once('close', () => {
    if (!reply.raw.writableEnded) hangUp.abort(new ClientDisconnectedError());
  });
  return hangUp.signal;
}

/** Serves contract endpoints: authenticates, validates the input, and checks the reply. */
export function createServe(
  app: FastifyInstance,
  storage: StorageContext,
  rateLimits: RateLimits,
): Serve {
  const { admitUpload, readUpload } = createUploadReader();
  const identify = { required: requireCaller, optional: findCaller, none: async () => undefined };

  async function authorizeUpload({ auth }: Endpoint, request: FastifyRequest) {
    const caller = await identify[auth](storage, request);
    if (caller) await rateLimits.take(UPLOADS, caller.accountId);
    return caller;
  }

  return (endpoint, handle, { shrink } = {}) =>
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      async handler(request, reply) {
        // The app's fetch has a disk cache on iOS and Android, which "Delete data" does not clear.
        reply.header('cache-control', 'no-store');
        const signal = hangUpSignal(reply);
        const caller = endpoint.file
          ? await admitUpload(() => authorizeUpload(endpoint, request))
          : await identify[endpoint.auth](storage, request);
        const { fields, files } = endpoint.file
          ? await readUpload(request, endpoint.file, shrink)
          : { fields: endpoint.method === 'POST' ? request.body : request.query };
        const parsed = endpoint.input.safeParse(storable(fields ?? {}));
        if (!parsed.success)
          throw new HttpError(400, 'invalid_request', z.prettifyError(parsed.error));

        const zone = String(request.headers[TIME_ZONE_HEADER] ?? 'UTC');
        const call = {
          caller,
          language: preferredLanguage(request.headers['accept-language']?.split(',') ?? []),
          timeZone: isTimeZone(zone) ? zone : 'UTC',
          signal,
          request,
          input: parsed.data,
          files,
        };
        const produceReply = async (sendItem?: (item: unknown) => void) =>
          endpoint.reply.parse(await handle({ ...call, sendItem } as Parameters<typeof handle>[0]));

        const { streamItem } = endpoint;
        if (!streamItem || !request.headers.accept?.includes(EVENT_STREAM_TYPE))
          return produceReply();
        return streamResponse(reply, (sendItem) =>
          produceReply((item) => sendItem(streamItem.parse(item))),
        );
      },
    });
}
