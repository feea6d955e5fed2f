import { z } from 'zod';
import { EXPORT_FORMAT, EXPORT_VERSION, exportFile, type ExportFile } from './exportFile';

/** About five times the size of a ten-year diary. */
export const MAX_EXPORT_MEGABYTES = 100;

export type ImportError =
  | { kind: 'tooLarge' | 'notAnExport' | 'malformedJson' | 'newerVersion' }
  /** `path` locates the value, such as "foodEntries[3].grams". */
  | { kind: 'invalidValue'; path: string };

export type ParsedExport = { ok: true; file: ExportFile } | { ok: false; error: ImportError };

const exportHeader = z.object({ format: z.literal(EXPORT_FORMAT), version: z.number() });

export function parseExportFile(text: string): ParsedExport {
  let json: unknown;
  try {
    // `trim` also removes the byte order mark that some editors add.
    json = JSON.parse(text.trim());
  } catch {
    return {
      ok: false,
      error: { kind: text.includes(EXPORT_FORMAT) ? 'malformedJson' : 'notAnExport' },
    };
  }

  const header = exportHeader.safeParse(json);
  if (!header.success) return { ok: false, error: { kind: 'notAnExport' } };
  if (header.data.version > EXPORT_VERSION) return { ok: false, error: { kind: 'newerVersion' } };

  const parsed = exportFile.safeParse(json);
  if (parsed.success) return { ok: true, file: parsed.data };
  const path = z.core.toDotPath(parsed.error.issues[0]?.path ?? []);
  return { ok: false, error: { kind: 'invalidValue', path } };
}

/** Escapes non-ASCII characters, so the file survives an editor that saves in a legacy encoding. */
export const serializeExportFile = (file: ExportFile) =>
  JSON.stringify(file).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
