/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
const CORRUPTION_MESSAGE = /disk image is malformed|malformed database schema|not a database/;

export const isCorruptionError = (error: unknown): boolean =>
  CORRUPTION_MESSAGE.test(String(error)) ||
  (error instanceof Error && isCorruptionError(error.cause));
