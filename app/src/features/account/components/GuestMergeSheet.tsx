import Merge from 'lucide-react-native/icons/merge';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

/** Opens after a guest has signed in to an account that already has a diary on this phone. */
export function GuestMergeSheet() {
  const { t } = useTranslation('account');
  const { account, diaries } = useRuntime();
  const sourceId = useSyncExternalStore(diaries.subscribe, diaries.getMergeSourceId);

  const merge = useAction(async () => {
    await account.mergeGuestDiary();
    showToast(t('merge.done'));
  }, t('merge.failed'));
  const decline = useAction(async () => {
    if (!merge.busy) await diaries.declineMerge();
  });

  const buttons = (
    <>
      <Button icon={Merge} label={t('merge.confirm')} busy={merge.busy} onPress={merge.run} />
      <Button variant="secondary" label={t('merge.decline')} onPress={decline.run} />
    </>
  );
  return (
    <Sheet
      visible={sourceId !== null}
      title={t('merge.title')}
      footer={buttons}
      onClose={decline.run}
    >
      <Text>{t('merge.message')}</Text>
      <Text variant="secondary" color="secondary">
        {t('merge.declineNote')}
      </Text>
    </Sheet>
  );
}
