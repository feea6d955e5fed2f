import { SignInOptions } from '@/features/account/components/SignInOptions';
import { useSignedInAccount } from '@/features/account/hooks';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';
import { SignedOutNotice } from './SignedOutNotice';

export function SignInButtons() {
  const hasDiary = useScreenStore(useRuntime().profile.store, (state) => state.profile !== null);
  const isSignedIn = !!useSignedInAccount();
  return (
    <>
      {hasDiary && !isSignedIn && <SignedOutNotice />}
      <SignInOptions />
    </>
  );
}
