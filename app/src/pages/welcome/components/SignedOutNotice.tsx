import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { showToast } from '@/components/Toast';
import { useSetting } from '@/db/settings';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useRuntime } from '@/runtime/context';

export function SignedOutNotice() {
  const { t } = useTranslation('account');
  const { account, session } = useRuntime();
  const confirm = useConfirm();
  const wasAccountDeleted = useSetting(session.wasAccountDeleted);

  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('deletion.phone.confirmTitle'),
      message: t('deletion.phone.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await account.deleteLocalData();
    showToast(t('deletion.phone.done'));
  }, t('deletion.wipeFailed'));

  if (!wasAccountDeleted)
    return <Banner tone="green" icon={ShieldCheck} message={t('signedOutNotice')} />;
  return (
    <Banner
      title={t('deletedNotice.title')}
      message={t('deletedNotice.message')}
      action={{ label: t('deletedNotice.erase'), onPress: deletion.run }}
    />
  );
}
