import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { useSetting } from '@/db/settings';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';

export function LastBackupRow() {
  const { t } = useTranslation('backup');
  const format = useFormat();
  const backedUpOn = useSetting(useRuntime().backup.backedUpOn);
  return (
    <ListRow
      title={t('lastBackup')}
      value={backedUpOn ? format.day(backedUpOn, 'long') : t('noBackup')}
    />
  );
}
