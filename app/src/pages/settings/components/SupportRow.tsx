import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { useSetting } from '@/db/settings';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

export function SupportRow() {
  const { t } = useTranslation('support');
  const navigation = useNavigator();
  const { unreadCount } = useSetting(useRuntime().support.syncState);
  return (
    <ListRow
      icon={MessagesSquare}
      tone="protein"
      title={t('title')}
      trailing={unreadCount > 0 && <Tag label={t('unread', { count: unreadCount })} />}
      onPress={() => navigation.navigate('Support')}
    />
  );
}
