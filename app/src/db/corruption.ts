/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
const CORRUPTION_MESSAGE = /disk image is malformed|malformed database schema|not a database/;

/** SQLite does not check a row's last overflow page. Damage there shows when its JSON is parsed. */
const isJsonError = (error: unknown) => /^SyntaxError[^]*JSON/.test(String(error));

export const isCorruptionError = (error: unknown): boolean =>
  CORRUPTION_MESSAGE.test(String(error)) ||
  isJsonError(error) ||
  (error instanceof Error && isCorruptionError(error.cause));
