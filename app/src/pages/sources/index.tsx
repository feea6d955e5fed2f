import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';

export function SourcesPage() {
  const { t } = useTranslation(['sources', 'settings']);
  return (
    <Screen header={<PageHeader title={t('title')} />}>
      <Banner tone="green" message={t('settings:about.disclaimer')} />
    </Screen>
  );
}
