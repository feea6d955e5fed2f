import Archive from 'lucide-react-native/icons/archive';
import Droplet from 'lucide-react-native/icons/droplet';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { LocalDiaryNotice } from '@/features/account/components/LocalDiaryNotice';
import { space } from '@/styles/tokens';
import { ExportRow } from './components/ExportRow';
import { ImportGroup } from './components/ImportGroup';
import { LastBackupRow } from './components/LastBackupRow';

export function BackupPage() {
  const { t } = useTranslation('backup');
  return (
    <Screen header={<PageHeader title={t('title')} />} gap={space.md}>
      <LocalDiaryNotice message={t('intro')} />
      <ListGroup title={t('export.title')}>
        <ExportRow kind="everything" icon={Archive} tone="green" />
        <ExportRow kind="diary" icon={Utensils} tone="fat" />
        <ExportRow kind="weights" icon={Weight} tone="carbs" />
        <ExportRow kind="water" icon={Droplet} tone="protein" />
        <LastBackupRow />
      </ListGroup>
      <Text variant="caption" color="secondary">
        {t('export.notice')}
      </Text>
      <ImportGroup />
    </Screen>
  );
}
