import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';

export function EmptyWeightEntries() {
  const { t } = useTranslation('progress');
  return (
    <EmptyState
      icon={Weight}
      tone="protein"
      title={t('entries.emptyTitle')}
      message={t('entries.emptyMessage')}
    />
  );
}
