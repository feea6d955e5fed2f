import type { ExportFile } from '@mesura/core/backup/exportFile';
import { createExportParser, type ExportFileError } from '@mesura/core/backup/parseExportFile';
import type { ReadChunks } from '@mesura/core/history/parseCsv';
import { findCsvLayout } from '@mesura/core/history/parseTables';
import type { PickedFile } from '@/ports/files';
import type { Foundation } from '@/runtime/foundation';
import { readStagedText, stageBatch, stageText, type StagedBatch } from './stagedBatches';

/** Applies to other apps' JSON files, which are read into memory. */
export const MAX_HISTORY_MEGABYTES = 100;
/** A larger file must be recognised within this many characters. A CSV is staged in such chunks. */
const TEXT_BUFFER_LENGTH = 2 * 2 ** 20;

export type ImportError = ExportFileError | { kind: 'tooLarge' | 'noRecords' };

/** The records of an export file are those in `file` and those in `stagedBatches`. */
export interface StagedExportFile {
  file: ExportFile;
  stagedBatches: StagedBatch[];
}

type ImportFile =
  | { status: 'staged'; source: StagedExportFile }
  | { status: 'otherFormat'; readChunks: ReadChunks }
  | { status: 'refused'; error: ImportError };

/** Reads the file once. It stages the records of an export file, and the text of a long CSV. */
export async function readImportFile(
  deps: Pick<Foundation, 'db' | 'newId'>,
  pickedFile: PickedFile,
): Promise<ImportFile> {
  const isOversized = pickedFile.sizeBytes > MAX_HISTORY_MEGABYTES * 2 ** 20;
  const parser = createExportParser();
  const stagedBatches: StagedBatch[] = [];
  const stagedTextIds: string[] = [];
  let text = '';
  let isCsv: boolean | undefined;
  for await (const chunk of pickedFile.readChunks()) {
    for (const batch of parser.write(chunk)) stagedBatches.push(await stageBatch(deps, batch));
    text = parser.isExportFile() ? '' : text + chunk;
    if (text.length <= TEXT_BUFFER_LENGTH) continue;
    isCsv ??= findCsvLayout(text) !== null;
    if (isCsv) {
      stagedTextIds.push(await stageText(deps, text));
      text = '';
    } else if (isOversized) {
      return { status: 'refused', error: { kind: 'tooLarge' } };
    }
  }

  async function* readChunks() {
    for (const id of stagedTextIds) yield await deps.db.read((sql) => readStagedText(sql, id));
    yield text;
  }
  if (!parser.isExportFile()) return { status: 'otherFormat', readChunks };
  const parsed = parser.end();
  return parsed.ok
    ? { status: 'staged', source: { file: parsed.file, stagedBatches } }
    : { status: 'refused', error: parsed.error };
}
