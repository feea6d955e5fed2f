import { SignInOptions } from '@/features/account/components/SignInOptions';
import { useSignedInAccount } from '@/features/account/hooks';
import { SignedOutNotice } from './SignedOutNotice';

export function SignInButtons({ hasDiary }: { hasDiary: boolean }) {
  const isSignedIn = !!useSignedInAccount();
  return (
    <>
      {hasDiary && !isSignedIn && <SignedOutNotice />}
      <SignInOptions />
    </>
  );
}
