import type { MultipartFile } from '@fastify/multipart';
import type { Endpoint } from '@mesura/core/contract/endpoint';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { HttpError } from './HttpError';

const MEGABYTE = 1024 * 1024;
const FIELD_LIMITS = { fields: 16, fieldSize: 32 * 1024, parts: 17 };
const ROOM_FOR_FIELDS = FIELD_LIMITS.fields * FIELD_LIMITS.fieldSize;
/** Keeps a burst of uploads from filling the pool's queue and the event loop. */
const MAX_CONCURRENT_ADMISSIONS = 2;
/** Bounds decoder memory, and leaves two of libuv's four threads to the other routes. */
export const MAX_CONCURRENT_SHRINKS = 2;
const MAX_CONCURRENT_LARGE_UPLOADS = 6;
/** Above the usual size of the app's 1024 px JPEGs, and below that of a full-size photo. */
const MAX_UNQUEUED_BYTES = MEGABYTE / 2;

type FileRule = NonNullable<Endpoint['file']>;
export type Shrink = (original: Buffer) => Promise<Buffer>;

const malformed = (message: string) => new HttpError(400, 'invalid_request', message);
const tooLarge = ({ maxBytes }: FileRule) =>
  new HttpError(413, 'too_large', `The file is over ${Math.ceil(maxBytes / MEGABYTE)} MB.`);

/** `part.toBuffer()` would keep the original in memory until the response is sent. */
async function readFilePart({ file }: MultipartFile, rule: FileRule) {
  const chunks = await file.toArray();
  if (file.truncated) throw tooLarge(rule);
  return Buffer.concat(chunks);
}

async function readParts(request: FastifyRequest, rule: FileRule) {
  const fields: Record<string, unknown> = {};
  let file: Buffer | undefined;
  try {
    const limits = { ...FIELD_LIMITS, files: 1, fileSize: rule.maxBytes };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        if (part.valueTruncated) throw new HttpError(413, 'too_large', 'A field is too long.');
        fields[part.fieldname] = part.value;
      } else if (part.fieldname === rule.field) file = await readFilePart(part, rule);
      else part.file.resume();
    }
  } catch (error) {
    if (error instanceof HttpError) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw tooLarge(rule);
    }
    throw malformed(`Send multipart form data with one file, in the "${rule.field}" field.`);
  }
  if (!file) throw malformed(`Send a file in the "${rule.field}" field.`);
  return { fields, file };
}

/** Reads uploads into memory, at the rate at which they can be shrunk. */
export function createUploadReader() {
  const limitAdmissions = pLimit(MAX_CONCURRENT_ADMISSIONS);
  const limitShrinks = pLimit(MAX_CONCURRENT_SHRINKS);
  const limitLargeUploads = pLimit(MAX_CONCURRENT_LARGE_UPLOADS);
  const waitForQueuedShrinks = () => limitShrinks(() => undefined);

  /** Runs `authorize`, then applies backpressure: the bodies of a burst wait in their sockets. */
  const admitUpload = <Result>(authorize: () => Promise<Result>) =>
    limitAdmissions(async () => {
      const result = await authorize();
      await waitForQueuedShrinks();
      return result;
    });

  function readUpload(request: FastifyRequest, rule: FileRule, shrink?: Shrink) {
    const declaredBytes = Number(request.headers['content-length']);
    if (declaredBytes > rule.maxBytes + ROOM_FOR_FIELDS) throw tooLarge(rule);

    async function readAndShrink() {
      if (request.raw.destroyed) throw malformed('The upload was abandoned.');
      const { fields, file } = await readParts(request, rule);
      return { fields, file: shrink ? await limitShrinks(shrink, file) : file };
    }
    // The app's own photos are small, and never wait behind someone's slow upload.
    return declaredBytes <= MAX_UNQUEUED_BYTES ? readAndShrink() : limitLargeUploads(readAndShrink);
  }

  return { admitUpload, readUpload };
}
