import type { ExportFile } from '@mesura/core/backup/exportFile';
import { createExportParser, type ExportFileError } from '@mesura/core/backup/parseExportFile';
import type { PickedFile } from '@/ports/files';
import type { Foundation } from '@/runtime/foundation';
import { stageBatch, type StagedBatch } from './stagedBatches';

/** Applies to every format except the export file, because the others are read into memory. */
export const MAX_HISTORY_MEGABYTES = 100;
/** A larger file must be recognisable as an export file within this many characters. */
const FORMAT_PROBE_LENGTH = 4 * 2 ** 20;

export type ImportError = ExportFileError | { kind: 'tooLarge' | 'noRecords' };

/** The records of an export file are those in `file` and those in `stagedBatches`. */
export interface StagedExportFile {
  file: ExportFile;
  stagedBatches: StagedBatch[];
}

type ImportFile =
  | { status: 'staged'; source: StagedExportFile }
  | { status: 'otherFormat'; text: string }
  | { status: 'refused'; error: ImportError };

/** Reads the file once. It stages the records of an export file, and returns the text of any other. */
export async function readImportFile(
  deps: Pick<Foundation, 'db' | 'newId'>,
  pickedFile: PickedFile,
): Promise<ImportFile> {
  const isOversized = pickedFile.sizeBytes > MAX_HISTORY_MEGABYTES * 2 ** 20;
  const parser = createExportParser();
  const stagedBatches: StagedBatch[] = [];
  let text = '';
  for await (const chunk of pickedFile.readChunks()) {
    for (const batch of parser.write(chunk)) stagedBatches.push(await stageBatch(deps, batch));
    text = parser.isExportFile() ? '' : text + chunk;
    if (isOversized && text.length > FORMAT_PROBE_LENGTH) {
      return { status: 'refused', error: { kind: 'tooLarge' } };
    }
  }
  if (!parser.isExportFile()) return { status: 'otherFormat', text };
  const parsed = parser.end();
  return parsed.ok
    ? { status: 'staged', source: { file: parsed.file, stagedBatches } }
    : { status: 'refused', error: parsed.error };
}
