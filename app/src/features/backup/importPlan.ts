import { exportRecords, type SectionName } from '@mesura/core/backup/exportFile';
import { MINUTE_MS } from '@mesura/core/days';
import type { FastTimes } from '@mesura/core/fasting/fast';
import type { RowSkipCause } from '@mesura/core/history/history';
import { isWithin, roundTo } from '@mesura/core/numbers';
import { hashKey } from '@tanstack/react-query';
import { eq, getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from '@/db/database';
import { insertMissingRows } from '@/db/insertMissingRows';
import { tombstones } from '@/db/schema/deletions';
import { fastSessions } from '@/db/schema/habits';
import { profiles } from '@/db/schema/profile';
import { selectExportedColumns } from './readExportFile';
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

function hasSameValues(stored: ImportRecord, imported: ImportRecord) {
  const columns = Object.keys(stored).filter((column) => !BOOKKEEPING_COLUMNS.includes(column));
  // A CSV export holds two decimals.
  const normalizeValue = (value: unknown) =>
    typeof value === 'number' ? roundTo(value, 2) : value;
  const hashRecord = (record: ImportRecord) =>
    hashKey(columns.map((column) => normalizeValue(record[column])));
  return hashRecord(stored) === hashRecord(imported);
}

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

/** Undefined for a table with a composite primary key. */
export function findPrimaryKey(name: SectionName) {
  const [property, column] = listColumns(name).find(([, { primary }]) => primary) ?? [];
  return property && column ? { property, column } : undefined;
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

  const storedRows = await selectExportedColumns(
    sql,
    exportedTables[name],
    exportRecords.shape[name].element,
  );
  const deletedIds = new Set<unknown>((await sql.select().from(tombstones)).map(({ id }) => id));
  const [profile] = await sql.select().from(profiles);
  const keyProperty = findPrimaryKey(name)?.property ?? 'id';
  const indexes = listColumns(name)
    .filter(([, column]) => column.primary || column.isUnique)
    .map(([key]) => ({ key, rows: new Map(storedRows.map((stored) => [stored[key], stored])) }));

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

const areOverlapping = (first: FastTimes, second: FastTimes) =>
  first.startAt < (second.endAt ?? Infinity) && second.startAt < (first.endAt ?? Infinity);

/** Like `planSection`, but never overlaps a stored fast or reopens one that has ended. */
export async function planFasts(
  sql: Sql,
  fasts: (ImportRecord & FastTimes)[],
  choices: ImportChoices,
) {
  const storedFasts = await sql.select().from(fastSessions);
  const accepted: ImportRecord[] = [];
  const skipped: SkippedRecord[] = [];
  for (const fast of fasts) {
    const hasOverlap = storedFasts.some((stored) =>
      stored.id === fast.id
        ? fast.endAt === null && stored.endAt !== null
        : areOverlapping(fast, stored),
    );
    if (hasOverlap) skipped.push({ cause: 'overlap', row: fast.row });
    else accepted.push(fast);
  }
  const plan = await planSection(sql, 'fastSessions', accepted, choices);
  return { ...plan, skipped: [...plan.skipped, ...skipped] };
}

export async function applySectionPlan(
  sql: Sql,
  { name, added, changed, replacedKeys }: SectionPlan,
) {
  const table: SQLiteTable = exportedTables[name];
  const primaryKey = findPrimaryKey(name);
  if (!primaryKey) throw new TypeError(`Section ${name} has no single-column primary key`);
  for (const key of replacedKeys) await sql.delete(table).where(eq(primaryKey.column, key));
  await insertMissingRows(sql, table, [...changed, ...added]);
}
