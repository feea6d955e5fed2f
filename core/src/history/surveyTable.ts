import { hasWeights, isMonthFirstHeader } from './columns';
import type { DateOrder, HistoryAnswers, HistoryQuestion } from './history';
import { listDateOrders } from './parseDateTime';
import { readCell, type Table, type TableRow } from './parseTables';
import { findWeightCell } from './readWeight';
import { createRowReader } from './rowReader';

/** What the rows of a table show about its notation. */
export interface TableSurvey {
  table: Table;
  decimalMarks: Set<string>;
  /** Each order that is the only reading of some date. */
  provenDateOrders: Set<DateOrder>;
  /** The first date whose reading depends on the order. */
  dateExample?: string;
  /** The first weight that has no unit. */
  weightExample?: string;
}

const DATE_COLUMNS = ['date', 'start', 'end'] as const;
const NUMBER_COLUMNS = [
  'energy',
  'proteinG',
  'carbsG',
  'fatG',
  'weight',
  'water',
  'amount',
] as const;
const UNAMBIGUOUS_DECIMAL = /^\d+([.,])(\d{1,2}|\d{4,})$/;
const UNKNOWN_NOTATION = { decimalMark: undefined, parseDateTime: () => null };

function surveyRow(survey: TableSurvey, row: TableRow) {
  const { table } = survey;
  for (const key of NUMBER_COLUMNS) {
    const mark = UNAMBIGUOUS_DECIMAL.exec(readCell(table, row, key))?.[1];
    if (mark) survey.decimalMarks.add(mark);
  }
  for (const key of DATE_COLUMNS) {
    const cell = readCell(table, row, key);
    const [order, otherOrder] = cell ? listDateOrders(cell) : [];
    if (order && !otherOrder) survey.provenDateOrders.add(order);
    if (order) survey.dateExample ??= cell;
  }
  if (hasWeights(table.columns)) {
    const weightCell = findWeightCell(createRowReader(table, row, UNKNOWN_NOTATION));
    if (weightCell && !weightCell.unit) survey.weightExample ??= weightCell.text;
  }
}

export async function surveyTable(table: Table) {
  const survey: TableSurvey = { table, decimalMarks: new Set(), provenDateOrders: new Set() };
  for await (const rows of table.readRows()) rows.forEach((row) => surveyRow(survey, row));
  return survey;
}

function resolveDateOrder(
  { table, provenDateOrders, dateExample }: TableSurvey,
  answer?: DateOrder,
): DateOrder | HistoryQuestion {
  const [provenOrder, conflictingOrder] = provenDateOrders;
  if (provenOrder && !conflictingOrder) return provenOrder;
  if (answer) return answer;
  if (!dateExample || (!conflictingOrder && isMonthFirstHeader(table.header))) return 'mdy';
  return { kind: 'dateOrder', example: dateExample };
}

export interface ResolvedTable {
  table: Table;
  dateOrder: DateOrder;
  /** Undefined if the table's numbers show neither mark, or both. */
  decimalMark: string | undefined;
}

/** Returns the first question that neither the survey nor `answers` settles, if there is one. */
export function resolveNotation(
  survey: TableSurvey,
  answers: HistoryAnswers,
): ResolvedTable | HistoryQuestion {
  const { table, decimalMarks, weightExample } = survey;
  const dateOrder = resolveDateOrder(survey, answers.dateOrder);
  if (typeof dateOrder !== 'string') return dateOrder;
  if (weightExample && !answers.weightUnit) return { kind: 'weightUnit', example: weightExample };
  const decimalMark = decimalMarks.size === 1 ? [...decimalMarks][0] : undefined;
  return { table, dateOrder, decimalMark };
}
