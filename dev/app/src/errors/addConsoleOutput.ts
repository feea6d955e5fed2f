import type { ErrorLog } from '@/ports/errorLog';

/** Also prints each error with its message, which the log omits. */
export const addConsoleOutput = (errorLog: ErrorLog): ErrorLog => ({
  ...errorLog,
  record(source, error) {
    console.info(`Error in ${source}:`, error);
    errorLog.record(source, error);
  },
});
