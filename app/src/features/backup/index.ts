import type { Day } from '@mesura/core/days';
import { dayTotals } from '@/db/schema/diary';
import type { Foundation } from '@/runtime/foundation';
import { writeDiaryCsv, writeWaterCsv, writeWeightCsv } from './csv';
import { createImporter } from './importer';
import { createWipe } from './wipe';
import { writeExportFile, type ExportPart } from './writeExportFile';

export type Backup = ReturnType<typeof createBackup>;

export type ExportKind = 'everything' | 'diary' | 'weights' | 'water';

interface ExportFormat {
  extension: string;
  mimeType: string;
  writeChunks(deps: Foundation, onDamage?: (part: ExportPart) => void): AsyncIterable<string>;
}

const CSV = { extension: 'csv', mimeType: 'text/csv' };
const EXPORT_FORMATS: Record<ExportKind, ExportFormat> = {
  everything: { extension: 'json', mimeType: 'application/json', writeChunks: writeExportFile },
  diary: { ...CSV, writeChunks: writeDiaryCsv },
  weights: { ...CSV, writeChunks: writeWeightCsv },
  water: { ...CSV, writeChunks: writeWaterCsv },
};

class ExportDeclinedError extends Error {}

export function createBackup(deps: Foundation & { reload: () => Promise<void> }) {
  const { calendar, db, i18n, services, settings } = deps;
  const backedUpOn = settings.define<Day | null>('backedUpOn', null);

  const writeExport = (kind: ExportKind, onDamage?: (part: ExportPart) => void) =>
    EXPORT_FORMATS[kind].writeChunks(deps, onDamage);

  return {
    ...createWipe(deps),
    ...createImporter(deps),
    backedUpOn,
    recordBackup: () => backedUpOn.set(calendar.today()),
    postponedOn: settings.define<Day | null>('backupPostponedOn', null),
    countLoggedDays: () => db.read((sql) => sql.$count(dayTotals)),
    writeExport,

    /** Resolves to false if the user declines a partial export. */
    async shareExport(
      kind: ExportKind,
      confirmPartialExport: (damagedParts: ExportPart[]) => Promise<boolean>,
    ) {
      // Damage is known only after the last chunk. The share sheet opens when the iteration ends.
      async function* writeConfirmedExport() {
        const damagedParts = new Set<ExportPart>();
        yield* writeExport(kind, (part) => damagedParts.add(part));
        if (damagedParts.size > 0 && !(await confirmPartialExport([...damagedParts]))) {
          throw new ExportDeclinedError();
        }
      }

      const { extension, mimeType } = EXPORT_FORMATS[kind];
      const name = `${i18n.t(`backup:export.${kind}.fileName`)}-${calendar.today()}.${extension}`;
      try {
        await services.files.share({ name, mimeType, chunks: writeConfirmedExport() });
        return true;
      } catch (error) {
        if (!(error instanceof ExportDeclinedError)) throw error;
        return false;
      }
    },
  };
}
