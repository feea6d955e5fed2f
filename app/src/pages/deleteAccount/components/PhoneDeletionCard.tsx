import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { useSignedInAccount } from '@/features/account/hooks';
import { useRuntime } from '@/runtime/context';
import { DeletionCard } from './DeletionCard';

export function PhoneDeletionCard() {
  const { t } = useTranslation('account');
  const { account } = useRuntime();
  const isSignedIn = !!useSignedInAccount();

  async function deleteLocalData() {
    await account.deleteLocalData();
    showToast(t('deletion.phone.done'));
  }

  return (
    <DeletionCard
      scope="phone"
      icon={Smartphone}
      description={t(isSignedIn ? 'deletion.phone.description' : 'deletion.phone.guestDescription')}
      onDelete={deleteLocalData}
    />
  );
}
