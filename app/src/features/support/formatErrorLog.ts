import { ERROR_LOG_MAX_LENGTH } from '@mesura/core/contract/support';
import { Platform } from 'react-native';
import { getAppVersion } from '@/errors/getAppVersion';
import type { ErrorLogEntry } from '@/ports/errorLog';

const formatEntry = ({ source, count, lastAt, appVersion, description }: ErrorLogEntry) =>
  `${source} ×${count}\n${new Date(lastAt).toISOString()} · ${appVersion}\n${description}`;

/** Returns the text that the user previews and the team receives. Truncation drops the oldest errors. */
export function formatErrorLog(entries: ErrorLogEntry[]) {
  const header = `Mesura ${getAppVersion()} · ${Platform.OS} ${Platform.Version}`;
  return [header, ...entries.map(formatEntry)].join('\n\n').slice(0, ERROR_LOG_MAX_LENGTH);
}
