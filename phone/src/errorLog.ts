import { File, Paths } from 'expo-file-system';
import { createErrorLog } from '@/errors/createErrorLog';
import type { ErrorLog } from '@/ports/errorLog';
import { phoneClock } from './clock';

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

export function createPhoneErrorLog() {
  // The cache directory is excluded from cloud backups.
  const file = new File(Paths.cache, 'errorLog.json');
  return createErrorLog(
    { read: () => (file.exists ? file.textSync() : null), write: (text) => file.write(text) },
    phoneClock,
  );
}

/** Records uncaught exceptions and unhandled rejections. A fatal exception still ends the app. */
export function recordUncaughtErrors(errorLog: ErrorLog) {
  const handleByDefault = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    errorLog.record(isFatal ? 'crash.fatal' : 'crash.uncaught', error);
    handleByDefault(error, isFatal);
  });
  // React Native tracks rejections only in development builds.
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => errorLog.record('crash.unhandledRejection', error),
  });
}
