import { exportRecords, type SectionName } from '@mesura/core/backup/exportFile';
import { MINUTE_MS } from '@mesura/core/days';
import type { RowSkipCause } from '@mesura/core/history/history';
import { isWithin, roundTo } from '@mesura/core/numbers';
import { hashKey } from '@tanstack/react-query';
import { getTableColumns, or } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from '@/db/database';
import { decodeRows } from '@/db/decodeRows';
import { inJsonArray } from '@/db/inJsonArray';
import { insertMissingRows } from '@/db/insertMissingRows';
import { tombstones } from '@/db/schema/deletions';
import { profiles } from '@/db/schema/profile';
import { pickExportedColumns } from './readTableBatches';
import { exportedTables } from './tables';

export type SkipCause = RowSkipCause | 'duplicate' | 'conflict' | 'deletedHere' | 'alreadyLogged';

export interface ImportChoices {
  restoreDeleted?: boolean;
  overwriteConflicts?: boolean;
}

/** `row` is the source row in a CSV or in another app's export. It is not stored. */
type ImportRecord = { row?: number; [column: string]: unknown };

export interface SkippedRecord {
  cause: SkipCause;
  row?: number;
}

export interface SectionPlan {
  name: SectionName;
  added: ImportRecord[];
  changed: ImportRecord[];
  /** Primary keys of the stored rows that `changed` replaces. */
  replacedKeys: unknown[];
  skipped: SkippedRecord[];
}

/** Two records that differ only in these columns are duplicates. */
const BOOKKEEPING_COLUMNS = ['id', 'source', 'loggedAt', 'lastUsedAt', 'addedAt', 'position'];

/** A CSV export holds two decimals. */
const hashValue = (value: unknown) =>
  hashKey([typeof value === 'number' ? roundTo(value, 2) : value]);

const hasSameValues = (stored: ImportRecord, imported: ImportRecord) =>
  Object.keys(stored).every(
    (column) =>
      stored[column] === imported[column] ||
      BOOKKEEPING_COLUMNS.includes(column) ||
      hashValue(stored[column]) === hashValue(imported[column]),
  );

/** A weigh-in supersedes the weight from Onboarding, and a food its less recently used version. */
function isSuperseded(
  name: SectionName,
  stored: ImportRecord,
  imported: ImportRecord,
  profileCreatedAt = 0,
) {
  if (name === 'foods') return Number(imported.lastUsedAt) > Number(stored.lastUsedAt);
  if (name !== 'weightEntries' || stored.source !== 'manual') return false;
  // Onboarding records its weight immediately before it creates the profile.
  return isWithin(profileCreatedAt - Number(stored.loggedAt), { min: 0, max: MINUTE_MS });
}

const listColumns = (name: SectionName) =>
  Object.entries(getTableColumns<SQLiteTable>(exportedTables[name]));

function getPrimaryKey(name: SectionName) {
  const [property, column] = listColumns(name).find(([, { primary }]) => primary) ?? [];
  if (!property || !column) throw new TypeError(`Section ${name} has no single-column primary key`);
  return { property, column };
}

/** Returns one index per primary or unique key, of the stored rows that share it with `records`. */
async function indexStoredRows(sql: Sql, name: SectionName, records: ImportRecord[]) {
  const table = exportedTables[name];
  const columns = pickExportedColumns(table, exportRecords.shape[name].element);
  const keys = listColumns(name).filter(([, column]) => column.primary || column.isUnique);
  const conditions = keys.map(([key, column]) =>
    inJsonArray(
      column,
      records.map((record) => record[key]),
    ),
  );
  const query = sql.select(columns).from(table);
  const storedRows = decodeRows(columns, await query.where(or(...conditions)).values());
  return keys.map(([key]) => ({
    key,
    rows: new Map<unknown, ImportRecord>(storedRows.map((stored) => [stored[key], stored])),
  }));
}

async function readDeletedIds(sql: Sql, records: ImportRecord[]) {
  const ids = records.map(({ id }) => id);
  const rows = await sql.select().from(tombstones).where(inJsonArray(tombstones.id, ids)).values();
  return new Set<unknown>(rows.flat());
}

/** Compares `records` with the stored rows that share a primary or unique key with them. */
export async function planSection(
  sql: Sql,
  name: SectionName,
  records: ImportRecord[],
  choices: ImportChoices,
): Promise<SectionPlan> {
  const plan: SectionPlan = { name, added: [], changed: [], replacedKeys: [], skipped: [] };
  if (records.length === 0) return plan;

  const indexes = await indexStoredRows(sql, name, records);
  const deletedIds = await readDeletedIds(sql, records);
  const [profile] = await sql.select({ createdAt: profiles.createdAt }).from(profiles);
  const keyProperty = getPrimaryKey(name).property;

  for (const record of records) {
    const skipRecord = (cause: SkipCause) => plan.skipped.push({ cause, row: record.row });
    const matches = indexes.flatMap<ImportRecord>(({ key, rows }) =>
      record[key] === null ? [] : (rows.get(record[key]) ?? []),
    );
    if (matches.length === 0) {
      if (deletedIds.has(record.id) && !choices.restoreDeleted) skipRecord('deletedHere');
      else plan.added.push(record);
    } else if (matches.some((stored) => hasSameValues(stored, record))) {
      skipRecord('duplicate');
    } else if (
      choices.overwriteConflicts ||
      matches.every((stored) => isSuperseded(name, stored, record, profile?.createdAt))
    ) {
      plan.changed.push(record);
      plan.replacedKeys.push(...matches.map((stored) => stored[keyProperty]));
    } else {
      skipRecord('conflict');
    }
  }
  return plan;
}

export async function applySectionPlan(
  sql: Sql,
  { name, added, changed, replacedKeys }: SectionPlan,
) {
  const table: SQLiteTable = exportedTables[name];
  if (replacedKeys.length > 0) {
    await sql.delete(table).where(inJsonArray(getPrimaryKey(name).column, replacedKeys));
  }
  await insertMissingRows(sql, table, [...changed, ...added]);
}
