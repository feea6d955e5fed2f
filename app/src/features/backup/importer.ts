import type { HistoryAnswers, HistoryQuestion } from '@mesura/core/history/history';
import { readHistory, surveyFile } from '@mesura/core/history/readHistory';
import type { TableSurvey } from '@mesura/core/history/surveyTable';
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
import { stageHistory, type StagedHistory } from './stagedHistory';

export type ImportSource = StagedExportFile | { history: StagedHistory };

export type ParsedImport =
  | { status: 'refused'; error: ImportError }
  | {
      status: 'question';
      question: HistoryQuestion;
      applyAnswer: (answer: HistoryAnswers) => Promise<ParsedImport>;
    }
  | { status: 'parsed'; source: ImportSource };

export function createImporter(deps: Foundation & { reload: () => Promise<void> }) {
  const { calendar, clock, db, i18n, language, reload, services, session, settings } = deps;
  const hasStagedImport = settings.define('hasStagedImport', false);

  /** Deletes the staged records of the last file, after which it can no longer be imported. */
  async function discardImport() {
    if (!hasStagedImport.get()) return;
    await db.write(deleteAllStagedBatches);
    await hasStagedImport.set(false);
  }

  async function parseHistory(
    surveys: TableSurvey[],
    answers: HistoryAnswers = {},
  ): Promise<ParsedImport> {
    const time = { now: clock.now(), timeZone: clock.timeZone() };
    const result = readHistory(surveys, { ...answers, ...time });
    if (result.status === 'unknownFormat') {
      return { status: 'refused', error: { kind: 'notAnExport' } };
    }
    if (result.status === 'question') {
      return {
        ...result,
        applyAnswer: (answer) => parseHistory(surveys, { ...answers, ...answer }),
      };
    }
    const history = await stageHistory(deps, result.batches, {
      ...time,
      language: language(),
      totalNames: i18n.t('backup:import.totalNames', { returnObjects: true }),
    });
    return history.groups.length > 0
      ? { status: 'parsed', source: { history } }
      : { status: 'refused', error: { kind: 'noRecords' } };
  }

  async function stageFile(pickedFile: PickedFile): Promise<ParsedImport> {
    const result = await readImportFile(deps, pickedFile);
    if (result.status === 'refused') return result;
    if (result.status === 'staged') return { status: 'parsed', source: result.source };
    return parseHistory(await surveyFile(result.readChunks));
  }

  async function parseImportFile(pickedFile: PickedFile) {
    await discardImport();
    await hasStagedImport.set(true);
    const parsed = await stageFile(pickedFile).catch(async (error: unknown) => {
      await discardImport();
      throw error;
    });
    if (parsed.status === 'refused') await discardImport();
    return parsed;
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
          : summarizePlans(planHistory(sql, source.history, choices)),
      ),

    async applyImport(source: ImportSource, choices: ImportChoices = {}) {
      await db.write((sql) =>
        'file' in source
          ? mergeExportFile(sql, source, calendar.today(), choices)
          : mergeHistory(sql, source.history, choices),
      );
      await reload();
      await hasStagedImport.set(false);
      if ('file' in source) {
        await appearanceSetting(settings).set(source.file.appearance);
        await session.pastWelcome.set(true);
      }
    },
  };
}
