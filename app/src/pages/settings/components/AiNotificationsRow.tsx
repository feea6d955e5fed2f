import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { useAiNotificationsToggle } from '@/features/aiNotifications/useAiNotificationsToggle';
import { RowToggle } from '@/features/reminders/components/RowToggle';
import { useIsPro } from '@/features/subscription/hooks';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useNavigator } from '@/navigation/useNavigator';

export function AiNotificationsRow() {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useNavigator();
  const isPro = useIsPro();
  const isNarrowWindow = useIsNarrowWindow();
  const openPage = () => navigation.navigate('AiNotifications');
  const toggle = useAiNotificationsToggle(openPage);
  return (
    <ListRow
      icon={Sparkles}
      tone="fat"
      title={t('ai.title')}
      badge={!isPro && <Tag tone="gold" label={t('common:pro')} />}
      chevron={!isNarrowWindow}
      onPress={openPage}
      action={<RowToggle label={t('ai.title')} {...toggle} />}
    />
  );
}
