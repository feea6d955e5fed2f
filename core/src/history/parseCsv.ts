import { parse } from 'papaparse';

/** Returns the file's text from its start on every call. */
export type ReadChunks = () => AsyncIterable<string> | Iterable<string>;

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

/** `remainder` is the text of the last row, which the next chunk may continue. */
function parseCompleteRows(text: string, delimiter: string) {
  const rows: string[][] = [];
  const endIndexes: number[] = [];
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, meta }) {
      rows.push(data);
      endIndexes.push(meta.cursor);
    },
  });
  const remainder = text.slice(endIndexes.at(-2) ?? 0);
  return remainder.length > MAX_ROW_LENGTH
    ? { rows, remainder: '' }
    : { rows: rows.slice(0, -1), remainder };
}

/** Yields the cells of every row, in batches. */
export async function* parseCsv(readChunks: ReadChunks, delimiter: string) {
  let pendingText = '';
  for await (const chunk of readChunks()) {
    for (let start = 0; start < chunk.length; start += SLICE_LENGTH) {
      const text = normalizeCsv(pendingText + chunk.slice(start, start + SLICE_LENGTH));
      const { rows, remainder } = parseCompleteRows(text, delimiter);
      pendingText = remainder;
      yield rows.map(splitQuotedLine);
    }
  }
  const lastLine = pendingText.replace(/\r$/, '');
  yield parse<string[]>(lastLine, { delimiter, newline: '\n' }).data.map(splitQuotedLine);
}
