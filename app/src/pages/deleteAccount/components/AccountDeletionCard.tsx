import UserRoundX from 'lucide-react-native/icons/user-round-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiFailure } from '@/api/failure';
import { Banner } from '@/components/Banner';
import { showToast } from '@/components/Toast';
import { useSignedInAccount } from '@/features/account/hooks';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useRuntime } from '@/runtime/context';
import { DeletionCard } from './DeletionCard';

function FailureBanner({ failure }: { failure: ApiFailure }) {
  const { t } = useTranslation('account');
  const failureMessage = useFailureMessage()(failure);
  return failure.kind === 'offline' ? (
    <Banner icon={WifiOff} title={failureMessage} message={t('deletion.account.offline')} />
  ) : (
    <Banner title={t('deletion.account.unconfirmed')} message={failureMessage} />
  );
}

export function AccountDeletionCard() {
  const { t } = useTranslation('account');
  const { account } = useRuntime();
  const isSignedIn = !!useSignedInAccount();
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  async function deleteAccount() {
    setFailure(null);
    const result = await account.deleteAccount();
    if (result.ok) {
      showToast(t(isSignedIn ? 'deletion.account.done' : 'deletion.account.guestDone'));
    } else if (result.failure.kind === 'unauthorized') {
      // A 401 has already replaced this page with Welcome.
      showToast(t('deletion.account.sessionEnded'));
    } else {
      setFailure(result.failure);
    }
  }

  return (
    <DeletionCard
      scope="account"
      icon={UserRoundX}
      description={t(
        isSignedIn ? 'deletion.account.description' : 'deletion.account.guestDescription',
      )}
      onDelete={deleteAccount}
    >
      {failure && <FailureBanner failure={failure} />}
    </DeletionCard>
  );
}
