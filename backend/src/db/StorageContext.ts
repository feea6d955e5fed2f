import type { Database } from './database';

/** The part of the server's context that sessions, secrets and rate limits need. */
export interface StorageContext {
  db: Database;
  now: () => Date;
  /** A keyed hash for guessable values, such as an email address. */
  hashIdentifier: (identifier: string) => string;
}
