import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useAction } from '@/hooks/useAction';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import { size } from '@/styles/tokens';

function AppleOption() {
  const { t } = useTranslation('account');
  const { account, services } = useRuntime();
  const { scheme } = useTheme();
  const getFailureMessage = useFailureMessage();
  const { Button: AppleButton } = services.appleSignIn;

  const signIn = useAction(async () => {
    const result = await account.signInWithApple();
    if (result.ok || result.failure.kind === 'cancelled') return;
    const isAppleFailure = ['rejected', 'unavailable'].includes(result.failure.kind);
    showToast(isAppleFailure ? t('options.appleFailed') : getFailureMessage(result.failure));
  }, t('options.appleFailed'));

  // The system button has no busy state.
  if (signIn.busy) return <Button busy variant="secondary" label={t('options.signingIn')} />;
  return (
    <AppleButton
      label={t('options.apple')}
      scheme={scheme}
      height={size.button}
      onPress={() => void signIn.run()}
    />
  );
}

export function SignInOptions() {
  const { t } = useTranslation('account');
  const navigation = useNavigator();
  const { appleSignIn } = useRuntime().services;
  return (
    <View style={layout.stack}>
      <Button
        icon={Mail}
        label={t('options.email')}
        onPress={() => navigation.navigate('SignIn')}
      />
      {appleSignIn.isAvailable && <AppleOption />}
    </View>
  );
}
