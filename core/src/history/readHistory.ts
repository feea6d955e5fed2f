import { dayOf, type Day, type Instant } from '../days';
import { getLastEntryDay } from '../diary/entryDates';
import { memoize } from '../memoize';
import { hasFasts, hasFoods, hasWater, hasWeights, isMonthFirstHeader } from './columns';
import type {
  DateOrder,
  History,
  HistoryAnswers,
  HistoryQuestion,
  RowSkipCause,
  WithRow,
} from './history';
import { joinDateAndTime, listDateOrders, parseDateTime } from './parseDateTime';
import { parseTables, readCell, type Table, type TableRow } from './parseTables';
import { readFast } from './readFast';
import { readFood } from './readFood';
import { readWater } from './readWater';
import { findWeightCell, readWeight } from './readWeight';
import { createRowReader, detectDecimalMark, type RowReader } from './rowReader';

interface ReadOptions extends HistoryAnswers {
  timeZone: string;
  now: Instant;
}

type RowOptions = ReadOptions & { today: Day; lastEntryDay: Day };

export type HistoryResult =
  | { status: 'unknownFormat' }
  | { status: 'question'; question: HistoryQuestion }
  | { status: 'read'; history: History };

const DATE_COLUMNS = ['date', 'start', 'end'] as const;
const TRUE_VALUE = /^(1([.,]0+)?|true|yes|y|verdadero|s[ií])$/i;

function resolveDateOrder(table: Table, answer?: DateOrder): DateOrder | HistoryQuestion {
  const provenOrders = new Set<DateOrder>();
  let example: string | undefined;
  const cells = table.rows.flatMap((row) => DATE_COLUMNS.map((key) => readCell(table, row, key)));
  for (const cell of new Set(cells)) {
    const [order, otherOrder] = listDateOrders(cell);
    if (order && !otherOrder) provenOrders.add(order);
    if (order) example ??= cell;
  }
  const [provenOrder, conflictingOrder] = provenOrders;
  if (provenOrder && !conflictingOrder) return provenOrder;
  if (answer) return answer;
  if (!example || (!conflictingOrder && isMonthFirstHeader(table.header))) return 'mdy';
  return { kind: 'dateOrder', example };
}

/** Appends the row's records to `history`, or the causes for which they are skipped. */
function appendRow(
  history: History,
  { number, cells }: TableRow,
  row: RowReader,
  options: RowOptions,
) {
  const { columns, header } = row.table;
  const skipRow = (cause: RowSkipCause) => void history.skipped.push({ row: number, cause });
  function appendResult<Value extends object>(
    list: WithRow<Value>[],
    result: Value | RowSkipCause,
  ) {
    if (typeof result === 'string') skipRow(result);
    else list.push({ ...result, row: number });
  }

  // An unquoted delimiter shifts the cells after it into the wrong columns.
  if (cells.slice(header.length).some((cell) => cell.trim())) return skipRow('extraCells');
  if (TRUE_VALUE.test(row.readText('deleted'))) return skipRow('deleted');
  if (hasFasts(columns)) return appendResult(history.fasts, readFast(row, options.now));

  const dateTime = row.parseDateTime(joinDateAndTime(row.readText('date'), row.readText('time')));
  if (!dateTime) return skipRow('invalidDate');
  const { today, lastEntryDay } = options;
  if (dateTime.date > lastEntryDay) return skipRow('futureDate');

  if (hasWater(columns)) return appendResult(history.water, readWater(row, dateTime));

  const weight = hasWeights(columns) && readWeight(row, dateTime, options.weightUnit);
  if (weight) appendResult(history.weights, dateTime.date > today ? 'futureDate' : weight);
  const isWeightOnly = weight && !row.readText('energy');
  if (hasFoods(columns) && !isWeightOnly) appendResult(history.foods, readFood(row, dateTime));
}

/** Keeps each day's latest reading, or its last row if there are no times. */
function keepLatestWeights(history: History) {
  const weightsByDate = new Map<Day, History['weights'][number]>();
  history.weights.sort((first, second) => (first.measuredAt ?? 0) - (second.measuredAt ?? 0));
  for (const weight of history.weights) {
    const earlier = weightsByDate.get(weight.date);
    if (earlier) history.skipped.push({ row: earlier.row, cause: 'earlierWeighIn' });
    weightsByDate.set(weight.date, weight);
  }
  history.weights = [...weightsByDate.values()];
}

/** Keeps the earlier of two overlapping fasts. */
function removeOverlappingFasts(history: History) {
  const sortedFasts = history.fasts.sort((first, second) => first.startAt - second.startAt);
  history.fasts = [];
  for (const fast of sortedFasts) {
    if (fast.startAt >= (history.fasts.at(-1)?.endAt ?? 0)) history.fasts.push(fast);
    else history.skipped.push({ row: fast.row, cause: 'overlap' });
  }
}

/** Reads foods, water, weights and fasts by column name. After a question, call again with its answer. */
export function readHistory(text: string, options: ReadOptions): HistoryResult {
  const tables = parseTables(text);
  if (tables.length === 0) return { status: 'unknownFormat' };

  const history: History = { foods: [], weights: [], water: [], fasts: [], skipped: [] };
  const today = dayOf(options.now, options.timeZone);
  const rowOptions = { ...options, today, lastEntryDay: getLastEntryDay(today) };
  for (const table of tables) {
    const dateOrder = resolveDateOrder(table, options.dateOrder);
    if (typeof dateOrder !== 'string') return { status: 'question', question: dateOrder };
    const notation = {
      decimalMark: detectDecimalMark(table),
      parseDateTime: memoize((cell: string) => parseDateTime(cell, dateOrder, options.timeZone)),
    };

    for (const tableRow of table.rows) {
      const row = createRowReader(table, tableRow, notation);
      const weightCell = hasWeights(table.columns) && findWeightCell(row);
      if (weightCell && !weightCell.unit && !options.weightUnit) {
        return { status: 'question', question: { kind: 'weightUnit', example: weightCell.text } };
      }
      appendRow(history, tableRow, row, rowOptions);
    }
  }
  keepLatestWeights(history);
  removeOverlappingFasts(history);
  history.skipped.sort((first, second) => first.row - second.row);
  return { status: 'read', history };
}
