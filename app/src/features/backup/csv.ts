import { clockTimeOf, wallClock } from '@mesura/core/days';
import { findEatenAt, type EntryTimes } from '@mesura/core/diary/eatenAt';
import { roundTo } from '@mesura/core/numbers';
import { macros } from '@mesura/core/nutrition';
import { weightIn } from '@mesura/core/units';
import { unparse } from 'papaparse';
import { foodEntries } from '@/db/schema/diary';
import { weightEntries } from '@/db/schema/habits';
import type { Foundation } from '@/runtime/foundation';

type Cell = string | number | null;

/** Excel reads a CSV as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Also matches after a delimiter: Excel in Spanish splits at ";" even inside our quoted cells. */
const FORMULA_START = /(^|[,;\t\r\n])([ "]*[=+\-@＝＋－＠])/g;

function formatCell(cell: Cell): Cell {
  if (typeof cell === 'string') return cell.replace(FORMULA_START, "$1'$2");
  return cell === null ? null : roundTo(cell, 2);
}

export const serializeCsv = (rows: Cell[][]) =>
  BYTE_ORDER_MARK + unparse(rows.map((row) => row.map(formatCell)));

function formatEatenTime(entry: EntryTimes, timeZone: string): Cell {
  const eatenAt = findEatenAt(entry, timeZone);
  return eatenAt === null ? null : clockTimeOf(wallClock(eatenAt, timeZone).minutes);
}

export async function buildDiaryCsv({ clock, db, i18n: { t } }: Foundation) {
  const entries = await db.read((sql) =>
    sql
      .select()
      .from(foodEntries)
      .orderBy(foodEntries.date, foodEntries.loggedAt, foodEntries.position),
  );
  const timeZone = clock.timeZone();
  const columns = t('backup:columns', { returnObjects: true });
  const slotNames = t('slots', { returnObjects: true });
  const macroColumns = macros.map((macro) => `${t(`macros.${macro}`)} (g)`);
  return serializeCsv([
    [
      columns.date,
      columns.slot,
      columns.dish,
      columns.food,
      columns.grams,
      'kcal',
      ...macroColumns,
      // New columns go last, because users' spreadsheets refer to columns by position.
      columns.time,
    ],
    ...entries.map((entry) => [
      entry.date,
      slotNames[entry.slot],
      entry.mealName,
      entry.name,
      entry.unweighed ? null : entry.grams,
      entry.kcal,
      ...macros.map((macro) => entry[macro]),
      formatEatenTime(entry, timeZone),
    ]),
  ]);
}

export async function buildWeightCsv({ db, i18n: { t } }: Foundation) {
  const entries = await db.read((sql) =>
    sql.select().from(weightEntries).orderBy(weightEntries.date),
  );
  return serializeCsv([
    [t('backup:columns.date'), 'kg', 'lb'],
    ...entries.map(({ date, kg }) => [date, kg, weightIn('imperial', kg)]),
  ]);
}
