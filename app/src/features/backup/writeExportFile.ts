import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportFile,
  exportRecords,
  type SectionName,
} from '@mesura/core/backup/exportFile';
import type { z } from 'zod';
import { isCorruptionError } from '@/db/corruption';
import type { Sql } from '@/db/database';
import { profiles } from '@/db/schema/profile';
import { streamRead } from '@/db/streamRead';
import type { Foundation } from '@/runtime/foundation';
import { appearanceSetting } from '@/styles/appearance';
import { pickExportedColumns, readTableBatches } from './readTableBatches';
import { exportedTables, sectionNames } from './tables';

export type ExportPart = SectionName | 'profile';

/** Escapes non-ASCII characters, so the file survives an editor that saves in a legacy encoding. */
const stringifyAscii = (value: unknown) =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** The table has one row, so after damage there is no other page to search. */
async function readProfile(sql: Sql, onDamage: () => void) {
  const columns = pickExportedColumns(profiles, exportFile.shape.profile.unwrap());
  try {
    const [profile = null] = await sql.select(columns).from(profiles);
    return profile;
  } catch (error) {
    if (!isCorruptionError(error)) throw error;
    onDamage();
    return null;
  }
}

/** Depending on the driver, text from a zeroed overflow page is read as empty or as NULs. */
const isZeroedText = (value: unknown) =>
  typeof value === 'string' && (value === '' || value.endsWith('\0'));

/** SQLite reports no error for such a record, and an import would refuse the file because of it. */
const isZeroedRecord = (record: object, rowSchema: z.ZodType) =>
  Object.values(record).some(isZeroedText) && !rowSchema.safeParse(record).success;

async function* writeSection(sql: Sql, name: SectionName, onDamage: () => void) {
  const rowSchema = exportRecords.shape[name].element;
  let separator = '';
  yield `,"${name}":[`;
  for await (const records of readTableBatches(sql, exportedTables[name], rowSchema, onDamage)) {
    const intactRecords = records.filter((record) => !isZeroedRecord(record, rowSchema));
    if (intactRecords.length < records.length) onDamage();
    if (intactRecords.length === 0) continue;
    yield separator + stringifyAscii(intactRecords).slice(1, -1);
    separator = ',';
  }
  yield ']';
}

/**
 * Yields the text of the export file in chunks, and calls `onDamage` for a part with unreadable
 * rows.
 */
export const writeExportFile = (
  { clock, db, settings }: Pick<Foundation, 'clock' | 'db' | 'settings'>,
  onDamage?: (part: ExportPart) => void,
) =>
  streamRead(db, async function* (sql) {
    const header = {
      format: EXPORT_FORMAT,
      version: EXPORT_VERSION,
      exportedAt: clock.now(),
      appearance: appearanceSetting(settings).get(),
      profile: await readProfile(sql, () => onDamage?.('profile')),
    };
    // The closing brace follows the sections.
    yield stringifyAscii(header).slice(0, -1);
    for (const name of sectionNames) yield* writeSection(sql, name, () => onDamage?.(name));
    yield '}';
  });
