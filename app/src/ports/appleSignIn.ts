import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode?: string;
}

export interface AppleButtonProps {
  /** The system button ignores it and uses its own localized label. */
  label: string;
  scheme: 'light' | 'dark';
  height: number;
  onPress: () => void;
}

export interface AppleSignIn {
  /** False on Android. */
  isAvailable: boolean;
  Button: ComponentType<AppleButtonProps>;
  /** Shows the system authorization sheet. Resolves to null if the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}
