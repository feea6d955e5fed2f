import type { MultipartFile } from '@fastify/multipart';
import type { Endpoint } from '@mesura/core/contract/endpoint';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { HttpError } from './HttpError';

const MEGABYTE = 1024 * 1024;
const FIELD_LIMITS = { fields: 16, fieldSize: 32 * 1024 };
const ROOM_FOR_FIELDS = FIELD_LIMITS.fields * FIELD_LIMITS.fieldSize;
/** Admissions slow down as the event loop lags, so a burst leaves it and the pool to other routes. */
const MAX_CONCURRENT_ADMISSIONS = 1;
/** Bounds decoder memory, and leaves two of libuv's four threads to the other routes. */
export const MAX_CONCURRENT_SHRINKS = 2;
const MAX_CONCURRENT_LARGE_UPLOADS = 6;
/** Per file. Above the usual size of the app's 1024 px JPEGs, and far below a full-size photo's. */
const MAX_UNQUEUED_BYTES = MEGABYTE / 2;

type FileRule = NonNullable<Endpoint['file']>;
export type Shrink = (original: Buffer) => Promise<Buffer>;

const malformed = (message: string) => new HttpError(400, 'invalid_request', message);
const tooLarge = ({ maxBytes }: FileRule) =>
  new HttpError(413, 'too_large', `The file is over ${Math.ceil(maxBytes / MEGABYTE)} MB.`);

const createTooManyFilesError = ({ field, maxCount = 1 }: FileRule) =>
  new HttpError(
    400,
    'too_many_files',
    `Too many files in the "${field}" field. Send at most ${maxCount}.`,
  );

/** `part.toBuffer()` would keep the original in memory until the response is sent. */
async function readFilePart({ file }: MultipartFile, rule: FileRule) {
  const chunks = await file.toArray();
  if (file.truncated) throw tooLarge(rule);
  return Buffer.concat(chunks);
}

/** Shrinks each file before reading the next, so that one original is in memory at a time. */
async function readParts(request: FastifyRequest, rule: FileRule, shrink: Shrink) {
  const { field, maxBytes, maxCount = 1 } = rule;
  const fields: Record<string, unknown> = {};
  const files: Buffer[] = [];
  try {
    // One file over `maxCount` passes the parser, so that it gets its own error.
    const fileLimit = maxCount + 1;
    const limits = {
      ...FIELD_LIMITS,
      files: fileLimit,
      parts: FIELD_LIMITS.fields + fileLimit,
      fileSize: maxBytes,
    };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        if (part.valueTruncated) throw new HttpError(413, 'too_large', 'A field is too long.');
        fields[part.fieldname] = part.value;
      } else if (part.fieldname !== field) part.file.resume();
      else if (files.length < maxCount) files.push(await shrink(await readFilePart(part, rule)));
      else throw createTooManyFilesError(rule);
    }
  } catch (error) {
    if (error instanceof HttpError) throw error;
    const { FilesLimitError, RequestFileTooLargeError } = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) throw tooLarge(rule);
    if (error instanceof FilesLimitError) throw createTooManyFilesError(rule);
    throw malformed(`Send multipart form data with a file in the "${field}" field.`);
  }
  if (files.length === 0) throw malformed(`Send a file in the "${field}" field.`);
  return { fields, files };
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
    const { maxBytes, maxCount = 1 } = rule;
    if (declaredBytes > maxCount * maxBytes + ROOM_FOR_FIELDS) throw tooLarge(rule);

    async function readAndShrink() {
      if (request.raw.destroyed) throw malformed('The upload was abandoned.');
      return readParts(request, rule, async (file) => (shrink ? limitShrinks(shrink, file) : file));
    }
    // The app's own photos are small, and never wait behind someone's slow upload.
    return declaredBytes <= maxCount * MAX_UNQUEUED_BYTES
      ? readAndShrink()
      : limitLargeUploads(readAndShrink);
  }

  return { admitUpload, readUpload };
}
