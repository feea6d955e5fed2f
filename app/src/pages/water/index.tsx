import { useTranslation } from 'react-i18next';
import { LoadStatus } from '@/components/LoadStatus';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { useShownDay } from '@/features/diary/hooks';
import { SourcesLink } from '@/features/sources/components/SourcesLink';
import { useWaterDay } from '@/features/water/hooks';
import { space } from '@/styles/tokens';
import { DayCard } from './components/DayCard';
import { EntryList } from './components/EntryList';
import { SettingsGroup } from './components/SettingsGroup';

export function WaterPage() {
  const { t } = useTranslation('water');
  const day = useShownDay();
  const query = useWaterDay(day);
  return (
    <Screen header={<PageHeader title={t('title')} />} gap={space.md}>
      <DayCard day={day} totalMl={query.data?.totalMl} />
      <SettingsGroup />
      {query.data ? <EntryList entries={query.data.entries} /> : <LoadStatus query={query} />}
      <SourcesLink topic="water" />
    </Screen>
  );
}
