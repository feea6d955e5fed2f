import { clockTimeOf, wallClock, type Instant } from '@mesura/core/days';
import { findEatenAt } from '@mesura/core/diary/eatenAt';
import { roundTo } from '@mesura/core/numbers';
import { macros } from '@mesura/core/nutrition';
import { weightIn } from '@mesura/core/units';
import { findDrunkAt } from '@mesura/core/water/entry';
import { VOLUME_UNITS } from '@mesura/core/water/volume';
import { and, getTableColumns, gt, lte, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { unparse } from 'papaparse';
import type { Database, Sql } from '@/db/database';
import { decodeRows } from '@/db/decodeRows';
import { foodEntries } from '@/db/schema/diary';
import { weightEntries } from '@/db/schema/habits';
import { waterEntries } from '@/db/schema/water';
import { streamRead } from '@/db/streamRead';
import type { Foundation } from '@/runtime/foundation';
import { BATCH_ROW_COUNT } from './readTableBatches';

type Cell = string | number | null;

/** Excel reads a CSV as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Also matches after a delimiter: Excel in Spanish splits at ";" even inside our quoted cells. */
const FORMULA_START = /(^|[,;\t\r\n])([ "]*[=+\-@＝＋－＠])/g;

function formatCell(cell: Cell): Cell {
  if (typeof cell === 'string') return cell.replace(FORMULA_START, "$1'$2");
  return cell === null ? null : roundTo(cell, 2);
}

export const serializeCsv = (rows: Cell[][]) => unparse(rows.map((row) => row.map(formatCell)));

/** Yields the CSV of a table in chunks of whole days, oldest first. `readRows` gets their range. */
const writeCsv = (
  db: Database,
  date: SQLiteColumn,
  header: Cell[],
  readRows: (sql: Sql, isInRange: SQL | undefined) => Promise<Cell[][]>,
) =>
  streamRead(db, async function* (sql) {
    yield BYTE_ORDER_MARK + serializeCsv([header]);
    let previousDate: unknown = '';
    while (previousDate !== undefined) {
      const isLater: SQL = gt(date, previousDate);
      const laterDates = sql.select({ date }).from(date.table).where(isLater).orderBy(date);
      const [last] = await laterDates.limit(1).offset(BATCH_ROW_COUNT);
      const rows = await readRows(sql, and(isLater, last && lte(date, last.date)));
      if (rows.length > 0) yield `\r\n${serializeCsv(rows)}`;
      previousDate = last?.date;
    }
  });

const formatTime = (instant: Instant | null, timeZone: string): Cell =>
  instant === null ? null : clockTimeOf(wallClock(instant, timeZone).minutes);

export function writeDiaryCsv({ clock, db, i18n: { t } }: Foundation) {
  const timeZone = clock.timeZone();
  const titles = t('backup:columns', { returnObjects: true });
  const slotNames = t('slots', { returnObjects: true });
  const header = [
    titles.date,
    titles.slot,
    titles.dish,
    titles.food,
    titles.grams,
    'kcal',
    ...macros.map((macro) => `${t(`macros.${macro}`)} (g)`),
    // New columns go last, because users' spreadsheets refer to columns by position.
    titles.time,
  ];
  const columns = getTableColumns(foodEntries);
  return writeCsv(db, foodEntries.date, header, async (sql, isInRange) => {
    const rows = await sql
      .select(columns)
      .from(foodEntries)
      .where(isInRange)
      .orderBy(foodEntries.date, foodEntries.loggedAt, foodEntries.position)
      .values();
    return decodeRows(columns, rows).map((entry) => [
      entry.date,
      slotNames[entry.slot],
      entry.mealName,
      entry.name,
      entry.unweighed ? null : entry.grams,
      entry.kcal,
      ...macros.map((macro) => entry[macro]),
      formatTime(findEatenAt(entry, timeZone), timeZone),
    ]);
  });
}

export const writeWeightCsv = ({ db, i18n: { t } }: Foundation) =>
  writeCsv(
    db,
    weightEntries.date,
    [t('backup:columns.date'), 'kg', 'lb'],
    async (sql, isInRange) => {
      const entries = await sql
        .select()
        .from(weightEntries)
        .where(isInRange)
        .orderBy(weightEntries.date);
      return entries.map(({ date, kg }) => [date, kg, weightIn('imperial', kg)]);
    },
  );

export function writeWaterCsv({ clock, db, i18n: { t } }: Foundation) {
  const timeZone = clock.timeZone();
  const units = Object.values(VOLUME_UNITS);
  const header = [
    t('backup:columns.date'),
    t('backup:columns.time'),
    ...units.map(({ symbol }) => `${t('water:title')} (${symbol})`),
  ];
  const columns = getTableColumns(waterEntries);
  return writeCsv(db, waterEntries.date, header, async (sql, isInRange) => {
    const rows = await sql
      .select(columns)
      .from(waterEntries)
      .where(isInRange)
      .orderBy(waterEntries.date, waterEntries.loggedAt)
      .values();
    return decodeRows(columns, rows).map((entry) => [
      entry.date,
      formatTime(findDrunkAt(entry, timeZone), timeZone),
      ...units.map((unit) => entry.ml / unit.ml),
    ]);
  });
}
