import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { ModelRequest } from '@mesura/backend/ai/model';
import { removeUnsupportedKeywords } from '@mesura/backend/ai/portableSchema';
import { z } from 'zod';
import { appendJsonLine, readJsonLines } from './jsonLines';

const HASH_LENGTH = 10;
const REQUESTS_FILE = 'requests.jsonl';
const REPLIES_DIRECTORY = 'replies';
export const PHOTOS_DIRECTORY = 'photos';

const INSTRUCTIONS = `# Answering these requests

Each line of ${REQUESTS_FILE} is one independent model request. Paths are relative to this directory.

- "system" is the file with the system prompt, if there is one.
- "schema" is the file with the reply's JSON Schema, if there is one.
- "turns" is the conversation. Reply to its last turn.
- "photo" is the image shown with the last turn, if there is one.

Write one line per request to any number of ${REPLIES_DIRECTORY}/<name>.jsonl files:

    {"id":"<the request's id>","reply":<the reply>}

The reply is a JSON value if the request asks for JSON, and a JSON string otherwise.
`;

/** `system`, `schema` and `photo` are paths relative to the recording's directory. */
const recordedRequest = z.object({
  id: z.string(),
  system: z.string().optional(),
  schema: z.string().optional(),
  photo: z.string().optional(),
  turns: z.array(z.object({ role: z.enum(['user', 'assistant']), text: z.string() })),
});
export type RecordedRequest = z.output<typeof recordedRequest>;

/** The other kinds of `ModelError` say nothing about the model's accuracy, so they stop the run. */
export const scoredFailure = z.enum(['refusal', 'unusable', 'timeout']);

const replyFields = z.object({ id: z.string(), latencyMs: z.number().optional() });
const recordedReply = z.union(
  [
    replyFields.extend({ failure: scoredFailure }),
    replyFields.extend({
      reply: z
        .json()
        .transform((reply) => (typeof reply === 'string' ? reply : JSON.stringify(reply))),
    }),
  ],
  'expected a string "id", and a "reply" or a "failure"',
);
export type RecordedReply = z.output<typeof recordedReply>;

export const hashContent = (content: string | Buffer) =>
  createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);

export function createRecordingDirectory(directory: string) {
  mkdirSync(path.join(directory, REPLIES_DIRECTORY), { recursive: true });
  writeFileSync(path.join(directory, 'INSTRUCTIONS.md'), INSTRUCTIONS);
}

export function readRequests(directory: string): RecordedRequest[] {
  const requestsPath = path.join(directory, REQUESTS_FILE);
  return existsSync(requestsPath) ? readJsonLines(requestsPath, recordedRequest) : [];
}

export function appendRequest(directory: string, id: string, request: ModelRequest) {
  // Files are named by their hash, so requests with the same content share one file.
  function writeSharedFile(subdirectory: string, extension: string, content: string | Buffer) {
    const relativePath = `${subdirectory}/${hashContent(content)}.${extension}`;
    mkdirSync(path.join(directory, subdirectory), { recursive: true });
    writeFileSync(path.join(directory, relativePath), content);
    return relativePath;
  }

  const { system, schema, photos = [], turns } = request;
  if (photos.length > 1) throw new Error(`Expected at most 1 photo, received ${photos.length}`);
  const [photo] = photos;
  const schemaJson = schema && JSON.stringify(removeUnsupportedKeywords(schema.json));
  appendJsonLine(path.join(directory, REQUESTS_FILE), {
    id,
    system: system ? writeSharedFile('prompts', 'txt', system) : undefined,
    schema: schemaJson && writeSharedFile('schemas', 'json', schemaJson),
    photo: photo && writeSharedFile(PHOTOS_DIRECTORY, 'jpg', photo),
    turns,
  } satisfies RecordedRequest);
}

export const listReplyFiles = (directory: string) =>
  readdirSync(path.join(directory, REPLIES_DIRECTORY))
    .filter((name) => name.endsWith('.jsonl'))
    .sort()
    .map((name) => path.join(directory, REPLIES_DIRECTORY, name));

/** Indexes the replies in `replyPaths` by request id. Throws if an id has more than one. */
export function readReplies(replyPaths: string[]) {
  const repliesById = new Map<string, RecordedReply>();
  for (const replyPath of replyPaths) {
    for (const reply of readJsonLines(replyPath, recordedReply)) {
      if (repliesById.has(reply.id)) {
        throw new Error(`${replyPath}: expected one reply for id "${reply.id}", found a second`);
      }
      repliesById.set(reply.id, reply);
    }
  }
  return repliesById;
}

export const appendLiveReply = (directory: string, reply: RecordedReply) =>
  appendJsonLine(path.join(directory, REPLIES_DIRECTORY, 'live.jsonl'), reply);
