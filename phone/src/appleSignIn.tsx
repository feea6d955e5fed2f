import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { Platform } from 'react-native';
import type { AppleButtonProps, AppleCredential, AppleSignIn } from '@/ports/appleSignIn';

function AppleButton({ scheme, height, onPress }: AppleButtonProps) {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={height / 2}
      style={{ width: '100%', height }}
      onPress={onPress}
    />
  );
}

async function requestCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error('Expected signInAsync to return an identityToken');
    return { identityToken, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export const createPhoneAppleSignIn = (): AppleSignIn => ({
  isAvailable: Platform.OS === 'ios',
  Button: AppleButton,
  requestCredential,
});
