import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ModelError, type Model, type ModelRequest } from '@mesura/backend/ai/model';
import type { ModelSettings } from '@mesura/backend/settings';

export interface RecordedReply {
  /** Absent when the model refused, was cut off or timed out. */
  text?: string;
  latencyMs: number;
}

export type FetchReply = (request: ModelRequest) => Promise<RecordedReply>;

async function requestReply(model: Model, request: ModelRequest, timeoutMs: number) {
  const startedAt = performance.now();
  const text = await model.complete(request, AbortSignal.timeout(timeoutMs)).catch((error) => {
    // An unreachable server says nothing about accuracy, so it stops the run instead.
    if (error instanceof ModelError && error.kind !== 'unavailable') return undefined;
    throw error;
  });
  return { text, latencyMs: performance.now() - startedAt };
}

/**
 * Stores each raw reply in `cacheDirectory`, keyed by the settings and the whole request. A repeated
 * run resumes, and rescores the stored replies with the current pipeline.
 */
export function createCachedModel(
  model: Model,
  settings: ModelSettings,
  cacheDirectory: string,
): FetchReply {
  const { apiKey, ...keySettings } = settings;
  mkdirSync(cacheDirectory, { recursive: true });

  return async (request) => {
    const { photo = '', ...textFields } = request;
    const hash = createHash('sha256').update(JSON.stringify([keySettings, textFields]));
    const replyPath = path.join(cacheDirectory, `${hash.update(photo).digest('hex')}.json`);
    if (existsSync(replyPath)) return JSON.parse(readFileSync(replyPath, 'utf8'));

    const reply = await requestReply(model, request, settings.scanTimeoutMs);
    // The rename is atomic, so an interrupted run leaves no partial reply.
    writeFileSync(`${replyPath}.tmp`, JSON.stringify(reply));
    renameSync(`${replyPath}.tmp`, replyPath);
    return reply;
  };
}
