import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parsePortions } from '@mesura/core/catalogue/foodRow';
import { isMeasure } from '@mesura/core/catalogue/measures';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

export const nameListSchema = z
  .string()
  .transform((list) => list.split(';').map((name) => name.trim()));

export const portionsSchema = z
  .string()
  .transform(parsePortions)
  .refine((portions) => portions.every(({ measure, grams }) => isMeasure(measure) && grams > 0));

/** `relativePath` starts at this directory. */
export function readTable<Row>(relativePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const delimiter = relativePath.endsWith('.tsv') ? '\t' : '|';
  const content = readFileSync(join(__dirname, relativePath));
  return parse(content, { delimiter, comment: '#', columns: true }).map((row) =>
    rowSchema.parse(row),
  );
}
