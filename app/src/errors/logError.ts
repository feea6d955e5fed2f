import type { ErrorLog } from '@/ports/errorLog';

// Module state, because the database, the design system and a failed launch have no runtime.
let errorLog: ErrorLog | undefined;

export function setErrorLog(log: ErrorLog) {
  errorLog = log;
}

/** Records a handled error. `source` must be a constant, because the log can be sent to support. */
export function logError(source: string, error: unknown): undefined {
  errorLog?.record(source, error);
}
