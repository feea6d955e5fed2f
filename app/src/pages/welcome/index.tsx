import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { space } from '@/styles/tokens';
import { Brand } from './components/Brand';
import { ImportLink } from './components/ImportLink';
import { LegalFooter } from './components/LegalFooter';
import { PlateIllustration } from './components/PlateIllustration';
import { SignInButtons } from './components/SignInButtons';

export function WelcomePage() {
  const { t } = useTranslation('onboarding');
  const { account } = useRuntime();
  const continueAsGuest = useAction(account.continueAsGuest);
  return (
    <Screen gutter={space.xl}>
      <PlateIllustration />
      <Brand />
      <SignInButtons />
      <View>
        <Button label={t('welcome.continueAsGuest')} variant="text" onPress={continueAsGuest.run} />
        <ImportLink />
        <LegalFooter />
      </View>
    </Screen>
  );
}
