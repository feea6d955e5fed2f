import Apple from 'lucide-react-native/icons/apple';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { AppleButtonProps, AppleCredential, AppleSignIn } from '@/ports/appleSignIn';
import { layout } from '@/styles/layout';
import { devApi } from '../devApi';

/** Imitates the iOS system button. */
function AppleButton({ label, scheme, height, onPress }: AppleButtonProps) {
  const backgroundColor = scheme === 'dark' ? 'white' : 'black';
  const color = scheme === 'dark' ? 'black' : 'white';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[layout.row, layout.centre, { height, borderRadius: height / 2, backgroundColor }]}
    >
      <Apple size={18} color={color} fill={color} />
      <Text variant="heading" weight="semibold" color={color} allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Gets a signed identity token from the dev backend's fake Apple server. */
export const createLocalAppleSignIn = (): AppleSignIn => ({
  isAvailable: true,
  Button: AppleButton,
  requestCredential: (nonce) => devApi<AppleCredential>('/apple/credential', { nonce }),
});
