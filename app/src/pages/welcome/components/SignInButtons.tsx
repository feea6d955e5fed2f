import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { SignInOptions } from '@/features/account/components/SignInOptions';
import { useSignedInAccount } from '@/features/account/hooks';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';
import { DiaryConflictSheet } from './DiaryConflictSheet';

export function SignInButtons() {
  const { t } = useTranslation('account');
  const hasDiary = useScreenStore(useRuntime().profile.store, (state) => state.profile !== null);
  const isSignedIn = !!useSignedInAccount();
  return (
    <>
      {hasDiary && !isSignedIn && (
        <Banner tone="green" icon={ShieldCheck} message={t('signedOutNotice')} />
      )}
      <SignInOptions />
      <DiaryConflictSheet />
    </>
  );
}
