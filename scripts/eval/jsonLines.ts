import { appendFileSync, readFileSync } from 'node:fs';
import { z } from 'zod';

function parseLine<Schema extends z.ZodType>(line: string, schema: Schema, location: string) {
  try {
    return schema.parse(JSON.parse(line));
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : 'expected one JSON object per line, encoded as UTF-8';
    throw new Error(`${location}: ${reason}`);
  }
}

/** Reads a JSON Lines file. An error names the file and the line that does not match `schema`. */
export const readJsonLines = <Schema extends z.ZodType>(filePath: string, schema: Schema) =>
  new TextDecoder()
    .decode(readFileSync(filePath))
    .split(/\r\n?|\n/)
    .flatMap((line, index) =>
      line.trim() ? [parseLine(line, schema, `${filePath}:${index + 1}`)] : [],
    );

export const appendJsonLine = (filePath: string, value: object) =>
  appendFileSync(filePath, `${JSON.stringify(value)}\n`);
