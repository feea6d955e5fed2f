import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { buildMealRequest } from '@mesura/backend/scan/prompt';
import {
  listReplyFiles,
  PHOTOS_DIRECTORY,
  readReplies,
  readRequests,
  type RecordedRequest,
} from '../../../../scripts/eval/recordingFiles';

/** A recorded request with its reply. */
export interface Exchange {
  system?: string;
  turns: RecordedRequest['turns'];
  photoPath?: string;
  reply: string;
}

/** Describes each photo in `directory` as a scan whose id is the file's name without extension. */
const listScanRequests = (directory: string): RecordedRequest[] =>
  readdirSync(path.join(directory, PHOTOS_DIRECTORY)).map((fileName) => ({
    id: path.parse(fileName).name,
    photo: path.join(PHOTOS_DIRECTORY, fileName),
    turns: buildMealRequest({ language: 'en' }).turns,
  }));

/**
 * Reads a recording, or a directory with only `photos/` and `replies/`. `replayPath` is that
 * directory, or one file in its `replies/`.
 */
export function readExchanges(replayPath: string): Exchange[] {
  const isDirectory = statSync(replayPath).isDirectory();
  const directory = isDirectory ? replayPath : path.join(replayPath, '../..');
  const repliesById = readReplies(isDirectory ? listReplyFiles(directory) : [replayPath]);
  const recordedRequests = readRequests(directory);
  const requests = recordedRequests.length > 0 ? recordedRequests : listScanRequests(directory);

  const exchanges = requests.flatMap(({ id, system, turns, photo }): Exchange[] => {
    const result = repliesById.get(id);
    if (!result || 'failure' in result) return [];
    return [
      {
        system: system && readFileSync(path.join(directory, system), 'utf8'),
        turns,
        photoPath: photo && path.join(directory, photo),
        reply: result.reply,
      },
    ];
  });
  if (exchanges.length === 0) {
    throw new Error(`${replayPath}: expected at least one reply whose id names a request or photo`);
  }
  return exchanges;
}
