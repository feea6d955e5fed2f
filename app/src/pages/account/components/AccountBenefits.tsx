import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

export function AccountBenefits({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useTranslation('account');
  return (
    <ListGroup title={t(isSignedIn ? 'benefits.accountTitle' : 'benefits.guestTitle')}>
      <ListRow
        leading={<IconTile icon={Sparkles} tone="carbs" />}
        title={t('benefits.plan')}
        subtitle={t('benefits.planDetail')}
      />
      <ListRow
        leading={<IconTile icon={MessagesSquare} tone="protein" />}
        title={t('benefits.support')}
        subtitle={t('benefits.supportDetail')}
      />
    </ListGroup>
  );
}
