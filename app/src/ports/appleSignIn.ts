export type AppleSignIn = object; // SLOT
