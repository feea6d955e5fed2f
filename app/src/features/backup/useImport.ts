import { MAX_EXPORT_MEGABYTES } from '@mesura/core/backup/parseExportFile';
import { dayOf } from '@mesura/core/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';

/** Picks an export file, validates it, asks for confirmation and imports it. */
export function useImport() {
  const { t } = useTranslation('backup');
  const { backup, clock, i18n, profile } = useRuntime();
  const format = useFormat();
  const confirm = useConfirm();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const importing = useAction(async () => {
    setErrorMessage(null);
    const picked = await backup.pickExportFile();
    if (!picked) return;
    if (!picked.ok) {
      const { error } = picked;
      const path = error.kind === 'invalidValue' ? error.path : '';
      return setErrorMessage(t(`import.errors.${error.kind}`, { path, max: MAX_EXPORT_MEGABYTES }));
    }

    const { file } = picked;
    const contents = t('import.contents', {
      date: format.day(dayOf(file.exportedAt, clock.timeZone()), 'long'),
      entryCount: format.number(file.foodEntries.length),
      weightCount: format.number(file.weightEntries.length),
      fastCount: format.number(file.fastSessions.length),
    });
    const isConfirmed = await confirm({
      title: t('import.confirmTitle'),
      message: profile.current() ? `${contents}\n\n${t('import.mergeNotice')}` : contents,
      confirmLabel: t('import.confirm'),
    });
    if (!isConfirmed) return;

    await backup.importFile(file);
    // `t` is bound to the language from before the import.
    showToast(i18n.t('backup:import.done'));
  }, t('import.failed'));

  return { startImport: importing.run, isImporting: importing.busy, errorMessage };
}
