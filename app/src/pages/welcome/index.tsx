import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useToastClearance } from '@/components/Toast/useToastClearance';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { Brand } from './components/Brand';
import { ImportLink } from './components/ImportLink';
import { LegalFooter } from './components/LegalFooter';
import { PlateIllustration } from './components/PlateIllustration';
import { SignInButtons } from './components/SignInButtons';

export function WelcomePage() {
  const { t } = useTranslation('onboarding');
  const { account, profile } = useRuntime();
  const hasDiary = useScreenStore(profile.store, (state) => state.profile !== null);
  const continueAsGuest = useAction(account.continueAsGuest);
  const [controlsHeight, setControlsHeight] = useState(0);
  useToastClearance(useBottomInset() + space.md + controlsHeight);
  return (
    <Screen gutter={space.xl}>
      <PlateIllustration />
      <Brand />
      <View
        style={layout.stack}
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
      >
        <SignInButtons hasDiary={hasDiary} />
        <View>
          <Button
            label={t('welcome.continueAsGuest')}
            variant="text"
            onPress={continueAsGuest.run}
          />
          {/* After a 401, another person's file would replace the profile of the open diary. */}
          {!hasDiary && <ImportLink />}
          <LegalFooter />
        </View>
      </View>
    </Screen>
  );
}
