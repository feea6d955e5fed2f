import { parse } from 'papaparse';
import { z } from 'zod';
import { foldText } from '../text';
import { hasFasts, isKnownHeader, mapColumns, type ColumnKey, type Columns } from './columns';

export interface TableRow {
  number: number;
  cells: string[];
}

export interface Table {
  header: string[];
  columns: Columns;
  rows: TableRow[];
  /** The weight unit that a line above the header states, as in Libra's "#Units:kg". */
  titleUnit?: string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 50;
const TITLE_UNIT = /\bunits?\W+(kg|lb|st)/;

const jsonRecords = z.array(z.record(z.string(), z.unknown()));

export function readCell({ columns }: Table, { cells }: TableRow, key: ColumnKey) {
  const column = columns[key];
  return (column && cells[column.index]?.trim()) ?? '';
}

/** A spreadsheet that expects another delimiter saves a whole line as one quoted cell. */
function splitQuotedLine(cells: string[]) {
  const [line, ...otherCells] = cells;
  return line && !otherCells.some(Boolean) ? (parse<string[]>(line).data[0] ?? cells) : cells;
}

function parseCsvRows(text: string) {
  // Title rows and decimal commas mislead Papa Parse's own detection, so the header decides.
  const delimiter = DELIMITERS.find((candidate) =>
    parse<string[]>(text, { delimiter: candidate, preview: HEADER_SEARCH_ROWS }).data.some(
      isKnownHeader,
    ),
  );
  return parse<string[]>(text, { delimiter }).data.map(splitQuotedLine);
}

function parseCsvTables(text: string): Table[] {
  const rows = parseCsvRows(text.replace(/\r\n?/g, '\n'));
  const headerIndex = rows.slice(0, HEADER_SEARCH_ROWS).findIndex(isKnownHeader);
  const header = rows[headerIndex];
  if (!header) return [];
  const titleUnit = TITLE_UNIT.exec(foldText(rows.slice(0, headerIndex).join(' ')))?.[1];
  const dataRows = rows
    .map((cells, index) => ({ number: index + 1, cells }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim()));
  return [{ header, columns: mapColumns(header), rows: dataRows, titleUnit }];
}

function convertToTable(records: z.infer<typeof jsonRecords>): Table {
  const header = [...new Set(records.flatMap(Object.keys))];
  const rows = records.map((record, index) => ({
    number: index + 1,
    cells: header.map((key) => String(record[key] ?? '')),
  }));
  return { header, columns: mapColumns(header), rows };
}

/** Returns the tables with known columns: a CSV's one, or each array of records in a JSON file. */
export function parseTables(text: string): Table[] {
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch {
    return parseCsvTables(text);
  }
  const sections = Array.isArray(json) ? [['', json] as const] : Object.entries(json ?? {});
  return sections.flatMap(([name, records]) => {
    const table = convertToTable(jsonRecords.safeParse(records).data ?? []);
    // Sleep and activity have a start and an end too.
    const isOtherInterval = name && hasFasts(table.columns) && !/fast/i.test(name);
    return isKnownHeader(table.header) && !isOtherInterval ? [table] : [];
  });
}
