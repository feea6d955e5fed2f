import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { useLoaded } from '@/hooks/useLoaded';
import { useRuntime } from '@/runtime/context';
import { DietForm } from './components/DietForm';

export function DietPage() {
  const { t } = useTranslation(['common', 'coach']);
  const { data, failed, reload } = useLoaded(useRuntime().coach.readRestrictions);
  if (data) return <DietForm savedRestrictions={data} />;
  return (
    <Screen header={<PageHeader title={t('coach:diet.title')} />}>
      {failed && (
        <Banner message={t('loadFailed')} action={{ label: t('retry'), onPress: reload }} />
      )}
    </Screen>
  );
}
