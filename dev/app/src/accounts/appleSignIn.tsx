import type { AppleSignIn } from '@/ports/appleSignIn';

export const createLocalAppleSignIn = (): AppleSignIn => ({}); // SLOT
