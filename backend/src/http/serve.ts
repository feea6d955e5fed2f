import { TIME_ZONE_HEADER, type Endpoint } from '@mesura/core/contract/endpoint';
import { isTimeZone } from '@mesura/core/days';
import { preferredLanguage, type Language } from '@mesura/core/language';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findCaller, requireCaller, type Caller } from '../auth/sessions';
import type { Database } from '../db/database';
import { HttpError } from './HttpError';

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
  file: Target extends { file: object } ? Buffer : undefined;
};

export type Serve = <Target extends Endpoint>(
  endpoint: Target,
  handle: (call: Call<Target>) => Promise<z.input<Target['reply']>>,
) => void;

async function readUpload(
  request: FastifyRequest,
  { field, maxBytes }: NonNullable<Endpoint['file']>,
) {
  const fields: Record<string, unknown> = {};
  let file: Buffer | undefined;
  for await (const part of request.parts({ limits: { files: 1, fileSize: maxBytes } })) {
    if (part.type === 'field') fields[part.fieldname] = part.value;
    else if (part.fieldname === field) file = await part.toBuffer();
    else part.file.resume();
  }
  if (!file) throw new HttpError(400, 'invalid_request', `Send a file in the "${field}" field.`);
  return { fields, file };
}

function hangUpSignal(reply: FastifyReply) {
  const hangUp = new AbortController();
  reply.raw.once('close', () => {
    if (!reply.raw.writableEnded) hangUp.abort();
  });
  return hangUp.signal;
}

/** Serves contract endpoints: authenticates, validates the input, and checks the reply. */
export function createServe(app: FastifyInstance, db: Database): Serve {
  const identify = { required: requireCaller, optional: findCaller, none: async () => undefined };

  return (endpoint, handle) =>
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      async handler(request, reply) {
        const signal = hangUpSignal(reply);
        const caller = await identify[endpoint.auth](db, request);
        const { fields, file } = endpoint.file
          ? await readUpload(request, endpoint.file)
          : { fields: endpoint.method === 'POST' ? request.body : request.query };
        const parsed = endpoint.input.safeParse(fields ?? {});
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
          file,
        };
        return endpoint.reply.parse(await handle(call as Parameters<typeof handle>[0]));
      },
    });
}
