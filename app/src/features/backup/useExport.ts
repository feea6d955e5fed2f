import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { isCorruptionError } from '@/db/corruption';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useRuntime } from '@/runtime/context';
import type { ExportKind } from '.';
import { getRecordKind } from './importPreview';
import type { ExportPart } from './writeExportFile';

export function useExport(kind: ExportKind) {
  const { t } = useTranslation('backup');
  const { backup } = useRuntime();
  const confirm = useConfirm();

  function confirmPartialExport(damagedParts: ExportPart[]) {
    const names = new Set(damagedParts.map((name) => t(`import.kinds.${getRecordKind(name)}`)));
    return confirm({
      title: t('export.damaged.title'),
      message: t('export.damaged.message', { names: [...names].join('; ').toLowerCase() }),
      confirmLabel: t('export.damaged.confirm'),
    });
  }

  /** The share sheet does not report whether it was cancelled. */
  const confirmSaved = () =>
    confirm({
      title: t('export.saved.title'),
      message: t('export.saved.message'),
      confirmLabel: t('export.saved.confirm'),
      cancelLabel: t('export.saved.decline'),
    });

  return useAction(async () => {
    try {
      const wasShared = await backup.shareExport(kind, confirmPartialExport);
      if (wasShared && kind === 'everything' && (await confirmSaved())) await backup.recordBackup();
    } catch (error) {
      if (!isCorruptionError(error)) throw error;
      showToast(t('export.damaged.useEverything'));
    }
  }, t('export.failed'));
}
