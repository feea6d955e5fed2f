import type { ExportFile } from '@mesura/core/backup/exportFile';
import {
  MAX_EXPORT_MEGABYTES,
  parseExportFile,
  type ImportError,
} from '@mesura/core/backup/parseExportFile';
import type { History, HistoryAnswers, HistoryQuestion } from '@mesura/core/history/history';
import { readHistory } from '@mesura/core/history/readHistory';
import type { Foundation } from '@/runtime/foundation';
import { appearanceSetting } from '@/styles/appearance';
import { rebuildDerived } from '../diary/totals';
import { joinChunks } from './chunks';
import { applySectionPlan, type ImportChoices } from './importPlan';
import { summarizePlans } from './importPreview';
import { mergeExportFile, planExportFile } from './mergeExportFile';
import { planHistory } from './planHistory';

export type ImportSource = { file: ExportFile } | { history: History };

export type ParsedImport =
  | { status: 'refused'; error: ImportError | { kind: 'noRecords' } }
  | {
      status: 'question';
      question: HistoryQuestion;
      applyAnswer: (answer: HistoryAnswers) => ParsedImport;
    }
  | { status: 'parsed'; source: ImportSource };

export function createImporter(deps: Foundation & { reload: () => Promise<void> }) {
  const { calendar, clock, db, i18n, language, reload, services, session, settings } = deps;

  const getRecordContext = () => ({
    now: clock.now(),
    timeZone: clock.timeZone(),
    language: language(),
    totalNames: i18n.t('backup:import.totalNames', { returnObjects: true }),
  });

  function parseImportText(text: string, answers: HistoryAnswers = {}): ParsedImport {
    const parsed = parseExportFile(text);
    if (parsed.ok) return { status: 'parsed', source: { file: parsed.file } };
    if (parsed.error.kind !== 'notAnExport') return { status: 'refused', error: parsed.error };

    const result = readHistory(text, { ...answers, now: clock.now(), timeZone: clock.timeZone() });
    if (result.status === 'unknownFormat') return { status: 'refused', error: parsed.error };
    if (result.status === 'question') {
      return {
        ...result,
        applyAnswer: (answer) => parseImportText(text, { ...answers, ...answer }),
      };
    }
    const { history } = result;
    const isEmpty = Object.values(history).every((records) => records.length === 0);
    return isEmpty
      ? { status: 'refused', error: { kind: 'noRecords' } }
      : { status: 'parsed', source: { history } };
  }

  return {
    parseImportText,

    /** Returns `null` if the user cancels the picker. */
    async pickImportFile(): Promise<ParsedImport | null> {
      const pickedFile = await services.files.pick();
      if (!pickedFile) return null;
      if (pickedFile.sizeBytes > MAX_EXPORT_MEGABYTES * 1024 * 1024)
        return { status: 'refused', error: { kind: 'tooLarge' } };
      return parseImportText(await joinChunks(pickedFile.readChunks()));
    },

    previewImport: (source: ImportSource, choices: ImportChoices = {}) =>
      db.read(async (sql) => {
        if ('file' in source)
          return summarizePlans(await planExportFile(sql, source.file, choices));
        const plans = await planHistory(sql, source.history, getRecordContext(), choices);
        return summarizePlans(plans, source.history.skipped);
      }),

    async importFile(file: ExportFile, choices: ImportChoices = {}) {
      await db.write((sql) => mergeExportFile(sql, file, calendar.today(), choices));
      await reload();
      await appearanceSetting(settings).set(file.appearance);
      await session.pastWelcome.set(true);
    },

    async importHistory(history: History, choices: ImportChoices = {}) {
      await db.write(async (sql) => {
        const plans = await planHistory(sql, history, getRecordContext(), choices);
        for (const plan of plans) await applySectionPlan(sql, plan);
        await rebuildDerived(sql);
      });
      await reload();
    },
  };
}
