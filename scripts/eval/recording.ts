import { ModelError, type Ask, type ModelRequest } from '@mesura/backend/ai/model';
import {
  appendLiveReply,
  appendRequest,
  createRecordingDirectory,
  hashContent,
  listReplyFiles,
  readReplies,
  readRequests,
  scoredFailure,
  type RecordedReply,
} from './recordingFiles';

/** Not an `HttpError`, so that the backend's fallbacks for a model failure do not catch it. */
class MissingReplyError extends Error {}

interface RecordingOptions {
  /** Answers the requests that have no recorded reply. Without it, they are only written. */
  askLiveModel?: Ask;
  onProgress?(completedCount: number, caseCount: number): void;
}

export type Recording = ReturnType<typeof openRecording>;

const computeRequestId = ({ system, schema, turns, photos = [] }: ModelRequest) =>
  hashContent(JSON.stringify([system, schema, turns, photos.map(hashContent).join() || null]));

async function fetchLiveReply(ask: Ask, id: string, request: ModelRequest): Promise<RecordedReply> {
  const startedAt = performance.now();
  try {
    return { id, reply: await ask(request), latencyMs: performance.now() - startedAt };
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    const failure = scoredFailure.safeParse(error.kind).data;
    // A plain `Error`, which a case's handling of model failures does not catch.
    if (!failure) throw new Error(`The model is ${error.kind}`, { cause: error.cause });
    return { id, failure, latencyMs: performance.now() - startedAt };
  }
}

/**
 * A model backed by `directory`: it writes each request there, and reads the reply from there.
 * A request's id is a hash of its content, so a changed prompt never receives an old reply.
 */
export function openRecording(directory: string, options: RecordingOptions = {}) {
  createRecordingDirectory(directory);
  const writtenIds = new Set(readRequests(directory).map(({ id }) => id));
  const repliesById = readReplies(listReplyFiles(directory));

  async function resolveReply(id: string, request: ModelRequest) {
    if (!writtenIds.has(id)) appendRequest(directory, id, request);
    writtenIds.add(id);

    const recordedReply = repliesById.get(id);
    if (recordedReply) return recordedReply;
    if (!options.askLiveModel) throw new MissingReplyError(`No reply for request ${id}`);
    const liveReply = await fetchLiveReply(options.askLiveModel, id, request);
    appendLiveReply(directory, liveReply);
    repliesById.set(id, liveReply);
    return liveReply;
  }

  /** A request that one case repeats is a retry, so it gets an id and a reply of its own. */
  function createCaseAsk(): Ask {
    const attemptCounts = new Map<string, number>();
    return async (request) => {
      const id = computeRequestId(request);
      const attemptCount = (attemptCounts.get(id) ?? 0) + 1;
      attemptCounts.set(id, attemptCount);
      const result = await resolveReply(attemptCount > 1 ? `${id}-${attemptCount}` : id, request);
      if ('failure' in result) throw new ModelError(result.failure);
      return result.reply;
    };
  }

  return {
    /**
     * Returns the result of `runCase` for each case. If replies are missing, it writes the requests
     * of all cases and then rejects, so that no figure is computed from a subset.
     */
    async runCases<Case, Result>(
      cases: Case[],
      runCase: (evaluationCase: Case, ask: Ask) => Promise<Result>,
    ) {
      const results: Result[] = [];
      for (const [index, evaluationCase] of cases.entries()) {
        try {
          results.push(await runCase(evaluationCase, createCaseAsk()));
        } catch (error) {
          if (!(error instanceof MissingReplyError)) throw error;
        }
        options.onProgress?.(index + 1, cases.length);
      }
      if (results.length === cases.length) return results;
      throw new Error(
        `${cases.length - results.length} of ${cases.length} cases lack a reply. Follow INSTRUCTIONS.md in ${directory}, then repeat the command.`,
      );
    },

    /** Only replies from a live model have a latency. */
    getLatencyMs: (request: ModelRequest) => repliesById.get(computeRequestId(request))?.latencyMs,
  };
}
