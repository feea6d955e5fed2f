import { getStackFrames } from './stackFrames';

const MAX_CAUSE_DEPTH = 3;
const MAX_FRAME_COUNT = 6;
const IDENTIFIER = /^[A-Za-z][\w.-]{0,63}$/;
/** Captures the function name and the `line:column` of a Hermes or V8 frame. */
const FRAME = /^at (?:async |new )?([\w$.<>?]{1,64}) \(.*:(\d+:\d+)\)$/;
/** Fixed texts of SQLite and HealthKit, whose errors state their reason only in the message. */
const KNOWN_REASONS = [
  /database (or disk is full|is locked|disk image is malformed)/,
  /disk I\/O error|unable to open database file|no such (table|column)/,
  /(UNIQUE|NOT NULL|FOREIGN KEY|CHECK) constraint failed/,
  /com\.apple\.healthkit Code=\d{1,3}/,
];

const isIdentifier = (value: unknown) => typeof value === 'string' && IDENTIFIER.test(value);

function describeCauses(error: unknown, depth = 0): string[] {
  if (typeof error !== 'object' || error === null) return [typeof error];
  const { code, message, cause } = error as Record<string, unknown>;
  // The `name` of any other object could be the name of a food.
  const type = error instanceof Error && isIdentifier(error.name) ? error.name : 'object';
  const reasons = KNOWN_REASONS.flatMap((pattern) => pattern.exec(String(message))?.[0] ?? []);
  const summary = [type, ...[code].filter(isIdentifier), ...reasons].join(' ');
  const line = depth === 0 ? summary : `cause: ${summary}`;
  if (cause === undefined || depth === MAX_CAUSE_DEPTH) return [line];
  return [line, ...describeCauses(cause, depth + 1)];
}

const describeFrames = (error: Error) =>
  getStackFrames(error)
    .filter((frame) => FRAME.test(frame))
    .slice(0, MAX_FRAME_COUNT)
    .map((frame) => frame.replace(FRAME, 'at $1 ($2)'));

/**
 * Returns the type, code, causes and stack frames of `error`, one per line. The message is omitted,
 * because it can quote SQL parameters or the user's text.
 */
export const describeError = (error: unknown) =>
  [...describeCauses(error), ...(error instanceof Error ? describeFrames(error) : [])].join('\n');
