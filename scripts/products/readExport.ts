import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';

const LINES_BEFORE_HEADER = 20;
const LONGEST_ROW_BYTES = 5_000_000;

export interface ExportRow {
  line: number;
  /** The header's names, in lower case. */
  columns: string[];
  /** False when the row has more cells than the header, so that its values are out of place. */
  aligned: boolean;
  cell(column: string): string;
}

const ignore = () => undefined;
const open = (path: string) =>
  path.endsWith('.gz')
    ? pipeline(createReadStream(path), createGunzip(), ignore)
    : createReadStream(path);
const unquote = (cell: string) =>
  /^".*"$/.test(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell;

async function findHeader(path: string) {
  const input = open(path);
  let line = 0;
  try {
    for await (const text of createInterface({ input, crlfDelay: Infinity })) {
      if (++line > LINES_BEFORE_HEADER) break;
      for (const delimiter of ['\t', ',', ';']) {
        const columns = text
          .split(delimiter)
          .map((name) => unquote(name.trim()).trim().toLowerCase());
        if (columns.includes('code')) return { line, delimiter, columns };
      }
    }
  } finally {
    input.destroy();
  }
  throw new Error(
    `${path} has no header with a "code" column. Give an Open Food Facts CSV export, in UTF-8.`,
  );
}

/** Streams the rows of an Open Food Facts export: the whole dump, or a search's results. */
export async function* readExport(path: string): AsyncGenerator<ExportRow> {
  const { line, delimiter, columns } = await findHeader(path);
  // The dump quotes nothing, so a stray quotation mark in it must not swallow the rows below.
  const isRawDump = delimiter === '\t' && columns.includes('energy_100g');
  const parser = parse({
    bom: true,
    delimiter,
    from_line: line + 1,
    info: true,
    max_record_size: LONGEST_ROW_BYTES,
    quote: !isRawDump,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  });
  const positions = new Map(columns.map((name, index) => [name, index]));
  const records: AsyncIterable<{ record: string[]; info: { lines: number } }> = pipeline(
    open(path),
    parser,
    ignore,
  );

  for await (const { record, info } of records) {
    yield {
      line: info.lines,
      columns,
      aligned: record.slice(columns.length).every((extra) => extra.trim() === ''),
      cell(column) {
        const text = record[positions.get(column) ?? -1]?.trim() ?? '';
        return isRawDump ? unquote(text) : text;
      },
    };
  }
}
