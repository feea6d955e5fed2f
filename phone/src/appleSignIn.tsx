import type { AppleSignIn } from '@/ports/appleSignIn';

export const createPhoneAppleSignIn = (): AppleSignIn => ({}); // SLOT
