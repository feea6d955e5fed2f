import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { AccountSummary } from '@/features/account/components/AccountSummary';
import { LocalDiaryNotice } from '@/features/account/components/LocalDiaryNotice';
import { SignInOptions } from '@/features/account/components/SignInOptions';
import { useSignedInAccount } from '@/features/account/hooks';
import { space } from '@/styles/tokens';
import { AccountActions } from './components/AccountActions';
import { AccountBenefits } from './components/AccountBenefits';
import { GuestDiaryRow } from './components/GuestDiaryRow';

export function AccountPage() {
  const { t } = useTranslation('account');
  const isSignedIn = !!useSignedInAccount();
  return (
    <Screen
      header={<PageHeader title={t('title')} />}
      footer={!isSignedIn && <SignInOptions />}
      gap={space.md}
    >
      <Card>
        <AccountSummary />
      </Card>
      <GuestDiaryRow />
      <AccountBenefits isSignedIn={isSignedIn} />
      <LocalDiaryNotice />
      {isSignedIn && <AccountActions />}
    </Screen>
  );
}
