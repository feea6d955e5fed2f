import { JSONParser } from '@streamparser/json';
import { z } from 'zod';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportFile,
  exportRecords,
  type ExportFile,
  type SectionName,
} from './exportFile';
import { WHOLE_SECTIONS, type RecordBatch } from './sections';

export type ExportFileError =
  | { kind: 'notAnExport' | 'malformedJson' | 'newerVersion' }
  /** `path` locates the value, such as "foodEntries[3].grams". */
  | { kind: 'invalidValue'; path: string };

export type ParsedExport = { ok: true; file: ExportFile } | { ok: false; error: ExportFileError };

const exportHeader = z.object({ format: z.literal(EXPORT_FORMAT), version: z.number() });

const BATCHED_SECTIONS = exportRecords
  .keyof()
  .options.filter((name) => !WHOLE_SECTIONS.includes(name));
const SELECTED_PATHS = ['$', '$.format', ...BATCHED_SECTIONS.map((name) => `$.${name}.*`)];

function validateDocument(document: unknown, invalidRecordPath?: PropertyKey[]): ParsedExport {
  const header = exportHeader.safeParse(document);
  if (!header.success) return { ok: false, error: { kind: 'notAnExport' } };
  if (header.data.version > EXPORT_VERSION) return { ok: false, error: { kind: 'newerVersion' } };

  const parsed = exportFile.safeParse(document);
  if (parsed.success && !invalidRecordPath) return { ok: true, file: parsed.data };
  const path = z.core.toDotPath(parsed.error?.issues[0]?.path ?? invalidRecordPath ?? []);
  return { ok: false, error: { kind: 'invalidValue', path } };
}

/**
 * Parses an export file chunk by chunk, with its keys in any order. `write` returns the valid
 * records that a chunk completes and does not retain them. `end` returns the rest of the file, in
 * which only `WHOLE_SECTIONS` hold records. Discard the batches if it returns an error.
 */
export function createExportParser() {
  const parser = new JSONParser({ paths: SELECTED_PATHS });
  let document: unknown;
  let batches: RecordBatch[] = [];
  let invalidRecordPath: PropertyKey[] | undefined;
  let hasSyntaxError = false;
  let isExportFile = false;

  function appendRecord(name: SectionName, index: number, value: unknown) {
    const parsed = exportRecords.shape[name].element.safeParse(value);
    if (!parsed.success) {
      invalidRecordPath = [name, index, ...(parsed.error.issues[0]?.path ?? [])];
      return;
    }
    isExportFile = true;
    const batch = batches.at(-1);
    if (batch?.name === name) batch.records.push(parsed.data);
    else batches.push({ name, records: [parsed.data] });
  }

  parser.onError = () => void (hasSyntaxError = true);
  parser.onValue = ({ value, key, parent, stack }) => {
    if (stack.length === 0) {
      document = value;
    } else if (stack.length === 1) {
      isExportFile ||= value === EXPORT_FORMAT;
    } else if (Array.isArray(parent)) {
      parent.pop();
      if (!invalidRecordPath) appendRecord(stack[1]?.key as SectionName, Number(key), value);
    }
  };

  return {
    /** True once the format name or a valid record has been read. */
    isExportFile: () => isExportFile,

    write(chunk: string): RecordBatch[] {
      batches = [];
      if (!hasSyntaxError) parser.write(chunk);
      return batches;
    },

    end(): ParsedExport {
      if (document !== undefined && !hasSyntaxError) {
        return validateDocument(document, invalidRecordPath);
      }
      return { ok: false, error: { kind: isExportFile ? 'malformedJson' : 'notAnExport' } };
    },
  };
}
