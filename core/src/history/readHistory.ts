import { dayOf, type Day, type Instant } from '../days';
import { getLastEntryDay } from '../diary/entryDates';
import { memoize } from '../memoize';
import { hasFasts, hasFoods, hasWater, hasWeights } from './columns';
import type { History, HistoryAnswers, HistoryQuestion, RowSkipCause, WithRow } from './history';
import { joinBatches } from './joinBatches';
import type { ReadChunks } from './parseCsv';
import { joinDateAndTime, parseDateTime } from './parseDateTime';
import { parseTables, type TableRow } from './parseTables';
import { readFast } from './readFast';
import { readFood } from './readFood';
import { readWater } from './readWater';
import { readWeight } from './readWeight';
import { createRowReader, type RowReader } from './rowReader';
import { resolveNotation, surveyTable, type ResolvedTable, type TableSurvey } from './surveyTable';

interface ReadOptions extends HistoryAnswers {
  timeZone: string;
  now: Instant;
}

type RowOptions = ReadOptions & { today: Day; lastEntryDay: Day };

type HistoryResult =
  | { status: 'unknownFormat' }
  | { status: 'question'; question: HistoryQuestion }
  | { status: 'read'; batches: AsyncIterable<History> };

const TRUE_VALUE = /^(1([.,]0+)?|true|yes|y|verdadero|s[ií])$/i;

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
    else list.push({ row: number, ...result });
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

async function* readBatches(tables: ResolvedTable[], options: ReadOptions) {
  const today = dayOf(options.now, options.timeZone);
  const rowOptions = { ...options, today, lastEntryDay: getLastEntryDay(today) };
  for (const { table, dateOrder, decimalMark } of tables) {
    for await (const rows of table.readRows()) {
      const batch: History = { foods: [], weights: [], water: [], fasts: [], skipped: [] };
      const notation = {
        decimalMark,
        parseDateTime: memoize((cell: string) => parseDateTime(cell, dateOrder, options.timeZone)),
      };
      for (const row of rows) {
        appendRow(batch, row, createRowReader(table, row, notation), rowOptions);
      }
      yield batch;
    }
  }
}

/** The first pass over a file. Empty if it has no table with known columns. */
export const surveyFile = async (readChunks: ReadChunks) =>
  Promise.all((await parseTables(readChunks)).map(surveyTable));

/**
 * The second pass: reads foods, water, weights and fasts by column name, in batches for
 * `joinBatches`. After a question, call again with its answer.
 */
export function readHistory(surveys: TableSurvey[], options: ReadOptions): HistoryResult {
  if (surveys.length === 0) return { status: 'unknownFormat' };
  const tables: ResolvedTable[] = [];
  for (const survey of surveys) {
    const resolved = resolveNotation(survey, options);
    if ('kind' in resolved) return { status: 'question', question: resolved };
    tables.push(resolved);
  }
  return { status: 'read', batches: readBatches(tables, options) };
}

/** Like `readHistory`, but returns all the records of `text` at once. */
export async function readWholeHistory(text: string, options: ReadOptions) {
  const result = readHistory(await surveyFile(() => [text]), options);
  if (result.status !== 'read') return result;
  const batches: History[] = [];
  for await (const batch of result.batches) batches.push(batch);
  return { status: result.status, history: joinBatches(batches) };
}
