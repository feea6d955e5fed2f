import type { ExportFile } from '@mesura/core/backup/exportFile';
import {
  MAX_EXPORT_MEGABYTES,
  parseExportFile,
  serializeExportFile,
  type ParsedExport,
} from '@mesura/core/backup/parseExportFile';
import type { Foundation } from '@/runtime/foundation';
import { appearanceSetting } from '@/styles/appearance';
import { joinChunks, splitIntoChunks } from './chunks';
import { buildDiaryCsv, buildWeightCsv } from './csv';
import { mergeExportFile } from './mergeExportFile';
import { readExportFile } from './readExportFile';
import { createWipe } from './wipe';

export type Backup = ReturnType<typeof createBackup>;

export type ExportKind = 'everything' | 'diary' | 'weights';

const CSV = { extension: 'csv', mimeType: 'text/csv' };
const EXPORT_FILE_TYPES = {
  everything: { extension: 'json', mimeType: 'application/json' },
  diary: CSV,
  weights: CSV,
};

export function createBackup(deps: Foundation & { reload: () => Promise<void> }) {
  const { calendar, db, i18n, reload, services, session, settings } = deps;

  async function buildExportText(kind: ExportKind) {
    if (kind === 'diary') return buildDiaryCsv(deps);
    if (kind === 'weights') return buildWeightCsv(deps);
    return serializeExportFile(await readExportFile(deps));
  }

  return {
    ...createWipe(deps),
    buildExportText,

    async shareExport(kind: ExportKind) {
      const { extension, mimeType } = EXPORT_FILE_TYPES[kind];
      const name = `${i18n.t(`backup:export.${kind}.fileName`)}-${calendar.today()}.${extension}`;
      const chunks = splitIntoChunks(await buildExportText(kind));
      await services.files.share({ name, mimeType, chunks });
    },

    /** Returns `null` if the user cancels the picker. */
    async pickExportFile(): Promise<ParsedExport | null> {
      const pickedFile = await services.files.pick();
      if (!pickedFile) return null;
      if (pickedFile.sizeBytes > MAX_EXPORT_MEGABYTES * 1024 * 1024)
        return { ok: false, error: { kind: 'tooLarge' } };
      return parseExportFile(await joinChunks(pickedFile.readChunks()));
    },

    async importFile(file: ExportFile) {
      await db.write((sql) => mergeExportFile(sql, file, calendar.today()));
      await reload();
      await appearanceSetting(settings).set(file.appearance);
      await session.pastWelcome.set(true);
    },
  };
}
