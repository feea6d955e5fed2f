import type { Instant } from '@mesura/core/days';

/** Contains no health data and no text of the user's. */
export interface ErrorLogEntry {
  /** A constant that names the failed operation, such as `health.sync`. */
  source: string;
  /** The result of `describeError`. */
  description: string;
  appVersion: string;
  count: number;
  lastAt: Instant;
}

export interface ErrorLog {
  /** Never throws. It is synchronous, because the process ends right after a fatal error. */
  record(source: string, error: unknown): void;
  /** Newest first. */
  read(): ErrorLogEntry[];
  clear(): void;
}
