import { AccountPage } from '@/pages/account';
import { DeleteAccountPage } from '@/pages/deleteAccount';
import { SignInPage } from '@/pages/signIn';
import { SignInCodePage } from '@/pages/signInCode';
import { SupportPage } from '@/pages/support';
import type { AccountParams } from '../params/account';
import type { Screens } from './types';

export const accountScreens: Screens<AccountParams> = {
  Account: { page: () => AccountPage },
  DeleteAccount: { page: () => DeleteAccountPage },
  SignIn: { page: () => SignInPage, beforeOnboarding: true },
  SignInCode: { page: () => SignInCodePage, beforeOnboarding: true },
  Support: { page: () => SupportPage },
};
