import { buildHistoryRecords, type HistoryRecords } from '@mesura/core/history/buildRecords';
import type { HistoryAnswers, HistoryQuestion } from '@mesura/core/history/history';
import { readHistory } from '@mesura/core/history/readHistory';
import { logError } from '@/errors/logError';
import type { PickedFile } from '@/ports/files';
import type { Foundation } from '@/runtime/foundation';
import { appearanceSetting } from '@/styles/appearance';
import type { ImportChoices } from './importPlan';
import { summarizePlans } from './importPreview';
import { mergeExportFile, planExportFile } from './mergeExportFile';
import { mergeHistory, planHistory } from './planHistory';
import { readImportFile, type ImportError, type StagedExportFile } from './readImportFile';
import { deleteAllStagedBatches } from './stagedBatches';

export type ImportSource = StagedExportFile | { history: HistoryRecords };

export type ParsedImport =
  | { status: 'refused'; error: ImportError }
  | {
      status: 'question';
      question: HistoryQuestion;
      applyAnswer: (answer: HistoryAnswers) => ParsedImport;
    }
  | { status: 'parsed'; source: ImportSource };

export function createImporter(deps: Foundation & { reload: () => Promise<void> }) {
  const { calendar, clock, db, i18n, language, reload, services, session, settings } = deps;
  const hasStagedImport = settings.define('hasStagedImport', false);

  function parseHistory(text: string, answers: HistoryAnswers = {}): ParsedImport {
    const time = { now: clock.now(), timeZone: clock.timeZone() };
    const result = readHistory(text, { ...answers, ...time });
    if (result.status === 'unknownFormat') {
      return { status: 'refused', error: { kind: 'notAnExport' } };
    }
    if (result.status === 'question') {
      return { ...result, applyAnswer: (answer) => parseHistory(text, { ...answers, ...answer }) };
    }
    if (Object.values(result.history).every((records) => records.length === 0)) {
      return { status: 'refused', error: { kind: 'noRecords' } };
    }
    const history = buildHistoryRecords(result.history, {
      ...time,
      language: language(),
      totalNames: i18n.t('backup:import.totalNames', { returnObjects: true }),
    });
    return { status: 'parsed', source: { history } };
  }

  /** Deletes the staged records of the last file, after which it can no longer be imported. */
  async function discardImport() {
    if (!hasStagedImport.get()) return;
    await db.write(deleteAllStagedBatches);
    await hasStagedImport.set(false);
  }

  async function parseImportFile(pickedFile: PickedFile): Promise<ParsedImport> {
    await discardImport();
    await hasStagedImport.set(true);
    const result = await readImportFile(deps, pickedFile).catch(async (error: unknown) => {
      await discardImport();
      throw error;
    });
    if (result.status === 'staged') return { status: 'parsed', source: result.source };
    await discardImport();
    return result.status === 'otherFormat' ? parseHistory(result.text) : result;
  }

  return {
    parseImportFile,
    discardImport,

    /** Discards an import that was open when the app last closed. */
    start() {
      discardImport().catch((error) => logError('backup.discardImport', error));
      return () => undefined;
    },

    /** Returns `null` if the user cancels the picker. */
    async pickImportFile() {
      const pickedFile = await services.files.pick();
      return pickedFile && parseImportFile(pickedFile);
    },

    previewImport: (source: ImportSource, choices: ImportChoices = {}) =>
      db.read(async (sql) =>
        'file' in source
          ? summarizePlans(planExportFile(sql, source, choices))
          : summarizePlans(await planHistory(sql, source.history, choices), source.history.skipped),
      ),

    async applyImport(source: ImportSource, choices: ImportChoices = {}) {
      await db.write((sql) =>
        'file' in source
          ? mergeExportFile(sql, source, calendar.today(), choices)
          : mergeHistory(sql, source.history, choices),
      );
      await reload();
      if ('file' in source) {
        await hasStagedImport.set(false);
        await appearanceSetting(settings).set(source.file.appearance);
        await session.pastWelcome.set(true);
      }
    },
  };
}
