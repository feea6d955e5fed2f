import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { showToast } from '@/components/Toast';
import { DeleteAccountRow } from '@/features/account/components/DeleteAccountRow';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useRuntime } from '@/runtime/context';

export function AccountActions() {
  const { t } = useTranslation('account');
  const { account } = useRuntime();
  const confirm = useConfirm();
  const getFailureMessage = useFailureMessage();

  const signOut = useAction(async () => {
    const result = await account.signOut();
    if (result.ok) return;
    const isOffline = result.failure.kind === 'offline';
    showToast(isOffline ? t('signOut.offline') : getFailureMessage(result.failure));
  });

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
    });
    if (isConfirmed) await signOut.run();
  }

  return (
    <ListGroup>
      <ListRow
        icon={LogOut}
        title={t('signOut.label')}
        chevron={false}
        trailing={signOut.busy && <Spinner size={18} />}
        onPress={confirmSignOut}
      />
      <DeleteAccountRow />
    </ListGroup>
  );
}
