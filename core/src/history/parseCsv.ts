import { parse } from 'papaparse';

/** Returns the file's text from its start on every call. */
export type ReadChunks = () => AsyncIterable<string> | Iterable<string>;

interface ParsedRow {
  cells: string[];
  text: string;
  hasQuoteError: boolean;
}

/** Bounds the rows of one batch, whatever the size of the chunks. */
const SLICE_LENGTH = 2 ** 18;
/** A longer row has a quote that is never closed. */
const MAX_ROW_LENGTH = 2 ** 20;

/** Keeps a final carriage return, since the next chunk may start with its line feed. */
export const normalizeCsv = (text: string) =>
  text.replace(/^\uFEFF+/, '').replace(/\r\n|\r(?!$)/g, '\n');

/** A spreadsheet that expects another delimiter saves a whole line as one quoted cell. */
export function splitQuotedLine(cells: string[]) {
  const [line, ...otherCells] = cells;
  return line && !otherCells.some(Boolean) ? (parse<string[]>(line).data[0] ?? cells) : cells;
}

function parseRows(text: string, delimiter: string) {
  const rows: ParsedRow[] = [];
  let start = 0;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      rows.push({
        cells: data,
        text: text.slice(start, meta.cursor),
        hasQuoteError: errors.length > 0,
      });
      start = meta.cursor;
    },
  });
  return rows;
}

/** An unbalanced quote joins the following lines into one row, so they are parsed separately. */
function splitMalformedRow(row: ParsedRow, delimiter: string) {
  if (!row.hasQuoteError) return [row.cells];
  const lines = row.text.replace(/\n$/, '').split('\n');
  return lines.map((line) => parse<string[]>(line, { delimiter, newline: '\n' }).data[0] ?? []);
}

/** Yields the cells of every row, in batches. */
export async function* parseCsv(readChunks: ReadChunks, delimiter: string) {
  const listCells = (rows: ParsedRow[]) =>
    rows.flatMap((row) => splitMalformedRow(row, delimiter)).map(splitQuotedLine);

  // The text of the last row, which the next chunk may continue.
  let pendingText = '';
  for await (const chunk of readChunks()) {
    for (let start = 0; start < chunk.length; start += SLICE_LENGTH) {
      const text = normalizeCsv(pendingText + chunk.slice(start, start + SLICE_LENGTH));
      const rows = parseRows(text, delimiter);
      pendingText = rows.pop()?.text ?? '';
      if (pendingText.length > MAX_ROW_LENGTH) {
        const lastLineStart = pendingText.lastIndexOf('\n') + 1 || pendingText.length;
        rows.push({ cells: [], text: pendingText.slice(0, lastLineStart), hasQuoteError: true });
        pendingText = pendingText.slice(lastLineStart);
      }
      yield listCells(rows);
    }
  }
  yield listCells(parseRows(pendingText.replace(/\r$/, ''), delimiter));
}
