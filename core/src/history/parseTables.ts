import { parse } from 'papaparse';
import { z } from 'zod';
import { foldText } from '../text';
import { hasFasts, isKnownHeader, mapColumns, type ColumnKey, type Columns } from './columns';
import { normalizeCsv, parseCsv, splitQuotedLine, type ReadChunks } from './parseCsv';

export interface TableRow {
  number: number;
  cells: string[];
}

export interface Table {
  header: string[];
  columns: Columns;
  /** Yields the rows in batches, from the first on every call. */
  readRows(): AsyncIterable<TableRow[]> | Iterable<TableRow[]>;
  /** The weight unit that a line above the header states, as in Libra's "#Units:kg". */
  titleUnit?: string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 50;
const HEADER_SEARCH_LENGTH = 2 ** 17;
const JSON_START = /^\s*(\{\s*"|\[\s*\{)/;
const TITLE_UNIT = /\bunits?\W+(kg|lb|st)/;

const jsonRecords = z.array(z.record(z.string(), z.unknown()));

export function readCell({ columns }: Table, { cells }: TableRow, key: ColumnKey) {
  const column = columns[key];
  return (column && cells[column.index]?.trim()) ?? '';
}

/** Null unless `fileStart` is the start of a CSV with known columns. */
export function findCsvLayout(fileStart: string) {
  if (JSON_START.test(fileStart)) return null;
  const text = normalizeCsv(fileStart.slice(0, HEADER_SEARCH_LENGTH));
  const parseStart = (delimiter?: string) =>
    parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS });
  // Title rows and decimal commas mislead Papa Parse's own detection, so the header decides.
  const { data, meta } = parseStart(
    DELIMITERS.find((delimiter) => parseStart(delimiter).data.some(isKnownHeader)),
  );
  const rows = data.map(splitQuotedLine);
  const headerIndex = rows.findIndex(isKnownHeader);
  const header = rows[headerIndex];
  if (!header) return null;
  const titleUnit = TITLE_UNIT.exec(foldText(rows.slice(0, headerIndex).join(' ')))?.[1];
  return { delimiter: meta.delimiter, header, headerRow: headerIndex + 1, titleUnit };
}

function createCsvTable(
  readChunks: ReadChunks,
  { delimiter, header, headerRow, titleUnit }: NonNullable<ReturnType<typeof findCsvLayout>>,
): Table {
  async function* readRows() {
    let rowCount = 0;
    for await (const batch of parseCsv(readChunks, delimiter)) {
      yield batch
        .map((cells, index) => ({ number: rowCount + index + 1, cells }))
        .filter(({ number, cells }) => number > headerRow && cells.some((cell) => cell.trim()));
      rowCount += batch.length;
    }
  }
  return { header, columns: mapColumns(header), titleUnit, readRows };
}

function convertToTable(records: z.infer<typeof jsonRecords>): Table {
  const header = [...new Set(records.flatMap(Object.keys))];
  const rows = records.map((record, index) => ({
    number: index + 1,
    cells: header.map((key) => String(record[key] ?? '')),
  }));
  return { header, columns: mapColumns(header), readRows: () => [rows] };
}

function parseJsonTables(text: string): Table[] {
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch {
    return [];
  }
  const sections = Array.isArray(json) ? [['', json] as const] : Object.entries(json ?? {});
  return sections.flatMap(([name, records]) => {
    const table = convertToTable(jsonRecords.safeParse(records).data ?? []);
    // Sleep and activity have a start and an end too.
    const isOtherInterval = name && hasFasts(table.columns) && !/fast/i.test(name);
    return isKnownHeader(table.header) && !isOtherInterval ? [table] : [];
  });
}

/** Stops after the chunk that reaches `minLength`. */
async function readText(readChunks: ReadChunks, minLength = Infinity) {
  let text = '';
  for await (const chunk of readChunks()) {
    text += chunk;
    if (text.length >= minLength) break;
  }
  return text;
}

/**
 * Returns the tables with known columns: a CSV's one, which is streamed, or each array of records
 * in a JSON file, which is read into memory.
 */
export async function parseTables(readChunks: ReadChunks): Promise<Table[]> {
  const layout = findCsvLayout(await readText(readChunks, HEADER_SEARCH_LENGTH));
  return layout
    ? [createCsvTable(readChunks, layout)]
    : parseJsonTables(await readText(readChunks));
}
