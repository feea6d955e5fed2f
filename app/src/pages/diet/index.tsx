import { useTranslation } from 'react-i18next';
import { LoadError } from '@/components/LoadError';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { useRestrictions } from '@/features/coach/hooks';
import { DietForm } from './components/DietForm';

export function DietPage() {
  const { t } = useTranslation('coach');
  const { data, isError, refetch } = useRestrictions();
  if (data) return <DietForm savedRestrictions={data} />;
  return (
    <Screen header={<PageHeader title={t('diet.title')} />}>
      {isError && <LoadError onRetry={refetch} />}
    </Screen>
  );
}
