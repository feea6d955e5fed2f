import type { SectionName } from '@mesura/core/backup/exportFile';
import type { RecordBatch } from '@mesura/core/backup/sections';
import { eq } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { importBatches } from '@/db/schema/imports';
import type { Foundation } from '@/runtime/foundation';

/** Refers to a row of `importBatches`. */
export interface StagedBatch {
  id: string;
  name: SectionName;
}

export async function stageBatch(
  { db, newId }: Pick<Foundation, 'db' | 'newId'>,
  { name, records }: RecordBatch,
): Promise<StagedBatch> {
  const id = newId();
  await db.write((sql) => sql.insert(importBatches).values({ id, records }));
  return { id, name };
}

export async function readStagedBatch(sql: Sql, { id, name }: StagedBatch): Promise<RecordBatch> {
  const [row] = await sql.select().from(importBatches).where(eq(importBatches.id, id));
  if (!row) throw new Error(`Staged batch ${id} of ${name} has been deleted`);
  return { name, records: row.records };
}

export const deleteStagedBatch = (sql: Sql, { id }: StagedBatch) =>
  sql.delete(importBatches).where(eq(importBatches.id, id));

export const deleteAllStagedBatches = (sql: Sql) => sql.delete(importBatches);
