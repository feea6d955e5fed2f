import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

interface SignInStepProps {
  title: string;
  message: string;
  submitButton: ButtonProps;
  children: ReactNode;
}

/** The layout shared by the email page and the code page. */
export function SignInStep({ title, message, submitButton, children }: SignInStepProps) {
  const { t } = useTranslation('account');
  const isKeyboardOpen = useKeyboardOpen();
  return (
    <Screen
      header={<PageHeader title={t('signIn')} />}
      footer={<Button {...submitButton} />}
      plainFooter
      gap={space.md}
    >
      <View style={[layout.centre, layout.stack, !isKeyboardOpen && { paddingVertical: space.md }]}>
        {!isKeyboardOpen && <Logo size={64} />}
        <Text role="heading" variant={isKeyboardOpen ? 'title' : 'display'} align="center">
          {title}
        </Text>
        <Text color="secondary" align="center" style={{ alignSelf: 'stretch' }}>
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
