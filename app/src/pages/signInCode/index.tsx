import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@mesura/core/signInCode';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SignInStep } from '@/features/account/components/SignInStep';
import type { PageProps } from '@/navigation/params';
import { CodeInput } from './components/CodeInput';
import { ResendButton } from './components/ResendButton';
import { useCodeForm } from './hooks/useCodeForm';

export function SignInCodePage({ route }: PageProps<'SignInCode'>) {
  const { t } = useTranslation('account');
  const { email } = route.params;
  const { code, error, changeCode, resetForm, submit } = useCodeForm(email);
  return (
    <SignInStep
      title={t('code.title')}
      message={t('code.message', { email, minutes: CODE_LIFETIME_MINUTES })}
      submitButton={{ label: t('signIn'), busy: submit.busy, onPress: () => submit.run(code) }}
    >
      <Card>
        <CodeInput
          label={t('code.label', { length: CODE_LENGTH })}
          value={code}
          error={error}
          onChangeText={changeCode}
        />
      </Card>
      <ResendButton email={email} onResent={resetForm} />
    </SignInStep>
  );
}
