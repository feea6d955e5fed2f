import type { SectionName } from '@mesura/core/backup/exportFile';
import type { ExportRecord, RecordBatch } from '@mesura/core/backup/sections';
import { between, eq } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { importBatches } from '@/db/schema/imports';
import type { Foundation } from '@/runtime/foundation';

/** Refers to a row of `importBatches`. */
export interface StagedBatch {
  id: string;
  name: SectionName;
}

type StagingDeps = Pick<Foundation, 'db' | 'newId'>;

async function stageRecords({ db, newId }: StagingDeps, records: ExportRecord[]) {
  const id = newId();
  await db.write((sql) => sql.insert(importBatches).values({ id, records }));
  return id;
}

async function readRecords(sql: Sql, id: string) {
  const [row] = await sql.select().from(importBatches).where(eq(importBatches.id, id));
  if (!row) throw new Error(`Staged batch ${id} has been deleted`);
  return row.records;
}

export async function stageBatch(
  deps: StagingDeps,
  { name, records }: RecordBatch,
): Promise<StagedBatch> {
  return { id: await stageRecords(deps, records), name };
}

export async function readStagedBatch(sql: Sql, { id, name }: StagedBatch): Promise<RecordBatch> {
  return { name, records: await readRecords(sql, id) };
}

export const stageText = (deps: StagingDeps, text: string) => stageRecords(deps, [{ text }]);

export const readStagedText = async (sql: Sql, id: string) =>
  (await readRecords(sql, id)).map(({ text }) => text).join('');

export const deleteStagedBatch = (sql: Sql, { id }: StagedBatch) =>
  sql.delete(importBatches).where(eq(importBatches.id, id));

export const deleteAllStagedBatches = (sql: Sql) => sql.delete(importBatches);

const SEQUENCE_DIGITS = 10;

/** Refers to the rows of `importBatches` that were staged under one key. */
export interface StagedGroup {
  key: string;
  batchCount: number;
}

const buildGroupRowId = (key: string, index: number) =>
  `${key}:${String(index).padStart(SEQUENCE_DIGITS, '0')}`;

const isInGroup = ({ key, batchCount }: StagedGroup) =>
  between(importBatches.id, buildGroupRowId(key, 0), buildGroupRowId(key, batchCount));

/** Appends each value to its group, and increments the group's `batchCount`. */
export async function appendToGroups(sql: Sql, values: Map<StagedGroup, ExportRecord>) {
  const rows = [...values].map(([group, value]) => {
    group.batchCount += 1;
    return { id: buildGroupRowId(group.key, group.batchCount), records: [value] };
  });
  if (rows.length > 0) await sql.insert(importBatches).values(rows);
}

/** Returns the group's values in the order in which they were appended. */
export async function readStagedGroup(sql: Sql, group: StagedGroup) {
  const rows = await sql
    .select()
    .from(importBatches)
    .where(isInGroup(group))
    .orderBy(importBatches.id);
  if (rows.length < group.batchCount) throw new Error(`Staged group ${group.key} has been deleted`);
  return rows.flatMap(({ records }) => records);
}
