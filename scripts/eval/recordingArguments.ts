import path from 'node:path';
import { createChatModel } from '@mesura/backend/adapters/chatCompletions';
import { loadModelSettings, PROJECT_DIRECTORY, resolveArgumentPath } from '../cli';
import { openRecording } from './recording';
import { hashContent } from './recordingFiles';

export const RECORDING_USAGE = '[--recording <directory> | --cache <directory>]';

/** The `parseArgs` options that every evaluation accepts. */
export const RECORDING_OPTIONS = {
  recording: { type: 'string' },
  cache: { type: 'string', default: path.join(PROJECT_DIRECTORY, 'build/eval') },
} as const;

/** Opens `--recording` offline. Without it, records the configured model under `--cache`. */
export function openRecordingFromArguments(values: { recording?: string; cache: string }) {
  if (values.recording !== undefined) return openRecording(resolveArgumentPath(values.recording));

  const settings = loadModelSettings();
  const settingsHash = hashContent(JSON.stringify({ ...settings, apiKey: undefined }));
  const directory = path.join(resolveArgumentPath(values.cache), settingsHash);
  const model = createChatModel(settings);
  console.log(`Model: ${settings.name}\n`);
  console.error(`Replies are cached in ${directory}. Repeat the command to resume.`);
  return openRecording(directory, {
    askLiveModel: (request) => model.complete(request, AbortSignal.timeout(settings.scanTimeoutMs)),
    onProgress: (completedCount, caseCount) => console.error(`${completedCount}/${caseCount}`),
  });
}
