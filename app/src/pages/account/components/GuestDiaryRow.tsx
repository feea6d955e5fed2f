import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

/** A guest cannot sign out, so this is their only way to another guest diary on the phone. */
export function GuestDiaryRow() {
  const { t } = useTranslation('account');
  const { account, diaries } = useRuntime();
  const switchDiary = useAction(account.openNextGuestDiary);
  const canSwitch = useSyncExternalStore(
    diaries.subscribe,
    () => diaries.getOwnerId() === null && diaries.hasClosedGuestDiary(),
  );
  if (!canSwitch) return null;

  return (
    <ListGroup>
      <ListRow
        icon={ArrowLeftRight}
        title={t('guestDiary.title')}
        subtitle={t('guestDiary.detail')}
        chevron={false}
        onPress={switchDiary.run}
      />
    </ListGroup>
  );
}
