import type { HistoryAnswers } from '@mesura/core/history/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { logError } from '@/errors/logError';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import type { ImportSource, ParsedImport } from './importer';
import type { ImportChoices } from './importPlan';
import type { ImportPreview } from './importPreview';
import { MAX_HISTORY_MEGABYTES } from './readImportFile';

export type ImportFlow = ReturnType<typeof useImport>;

export interface PreviewStep {
  status: 'preview';
  source: ImportSource;
  choices: ImportChoices;
  preview: ImportPreview;
}

type ImportStep = PreviewStep | Extract<ParsedImport, { status: 'question' }>;

/** Picks a file, asks its open questions, previews it and imports it. `ImportSheet` renders `step`. */
export function useImport() {
  const { t } = useTranslation('backup');
  const { backup, i18n } = useRuntime();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [step, setStep] = useState<ImportStep | null>(null);
  const action = useAction((work: () => Promise<void>) => work(), t('import.failed'));

  async function loadPreview(source: ImportSource, choices: ImportChoices): Promise<PreviewStep> {
    return {
      status: 'preview',
      source,
      choices,
      preview: await backup.previewImport(source, choices),
    };
  }

  async function showNextStep(parsed: ParsedImport) {
    if (parsed.status === 'parsed') return setStep(await loadPreview(parsed.source, {}));
    if (parsed.status === 'question') return setStep(parsed);
    const { error } = parsed;
    const path = error.kind === 'invalidValue' ? error.path : '';
    setStep(null);
    setErrorMessage(t(`import.errors.${error.kind}`, { path, max: MAX_HISTORY_MEGABYTES }));
  }

  async function pickFile() {
    setErrorMessage(null);
    const parsed = await backup.pickImportFile();
    if (parsed) await showNextStep(parsed);
  }

  async function answerQuestion(answer: HistoryAnswers) {
    if (step?.status !== 'question') return;
    // Closing the sheet while the records are being staged would discard a part of them.
    setStep(null);
    await showNextStep(await step.applyAnswer(answer));
  }

  async function changeChoices(changes: ImportChoices) {
    if (step?.status !== 'preview') return;
    const nextStep = await loadPreview(step.source, { ...step.choices, ...changes });
    // The sheet may have been closed in the meantime.
    setStep((currentStep) => currentStep && nextStep);
  }

  async function confirmImport() {
    if (step?.status !== 'preview') return;
    await backup.applyImport(step.source, step.choices);
    setStep(null);
    // `t` is bound to the language from before the import.
    showToast(i18n.t('backup:import.done'));
  }

  function cancelImport() {
    setStep(null);
    backup.discardImport().catch((error) => logError('backup.discardImport', error));
  }

  return {
    step,
    errorMessage,
    isImporting: action.busy,
    startImport: () => action.run(pickFile),
    answerQuestion: (answer: HistoryAnswers) => action.run(() => answerQuestion(answer)),
    changeChoices: (changes: ImportChoices) => action.run(() => changeChoices(changes)),
    confirmImport: () => action.run(confirmImport),
    cancelImport,
  };
}
