import type { SectionName } from '@mesura/core/backup/exportFile';
import { serializeExportFile } from '@mesura/core/backup/parseExportFile';
import type { Day } from '@mesura/core/days';
import { dayTotals } from '@/db/schema/diary';
import type { Foundation } from '@/runtime/foundation';
import { splitIntoChunks } from './chunks';
import { buildDiaryCsv, buildWeightCsv } from './csv';
import { createImporter } from './importer';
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
  const { calendar, db, i18n, services, settings } = deps;
  const backedUpOn = settings.define<Day | null>('backedUpOn', null);

  async function buildExport(kind: ExportKind) {
    if (kind === 'diary') return { text: await buildDiaryCsv(deps) };
    if (kind === 'weights') return { text: await buildWeightCsv(deps) };
    const { file, damagedSections } = await readExportFile(deps);
    return { text: serializeExportFile(file), damagedSections };
  }

  return {
    ...createWipe(deps),
    ...createImporter(deps),
    backedUpOn,
    postponedOn: settings.define<Day | null>('backupPostponedOn', null),
    countLoggedDays: () => db.read((sql) => sql.$count(dayTotals)),
    buildExportText: async (kind: ExportKind) => (await buildExport(kind)).text,

    async shareExport(
      kind: ExportKind,
      confirmPartialExport: (damagedSections: SectionName[]) => Promise<boolean>,
    ) {
      const { text, damagedSections = [] } = await buildExport(kind);
      if (damagedSections.length > 0 && !(await confirmPartialExport(damagedSections))) return;
      const { extension, mimeType } = EXPORT_FILE_TYPES[kind];
      const name = `${i18n.t(`backup:export.${kind}.fileName`)}-${calendar.today()}.${extension}`;
      const chunks = splitIntoChunks(text);
      await services.files.share({ name, mimeType, chunks });
      if (kind === 'everything') await backedUpOn.set(calendar.today());
    },
  };
}
