const MAX_LINE_COUNT = 1000;
const PINO_WARN_LEVEL = 40;

/** Keeps the backend's latest log lines in memory and passes warnings and errors to `onWarning`. */
export function createLogBuffer(onWarning?: (line: string) => void) {
  const lines: string[] = [];
  return {
    lines,
    write(line: string) {
      lines.push(line);
      if (lines.length > MAX_LINE_COUNT) lines.shift();
      const { level } = JSON.parse(line) as { level: number };
      if (level >= PINO_WARN_LEVEL) onWarning?.(line.trimEnd());
    },
  };
}
