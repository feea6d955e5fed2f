import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { LocalDiaryNotice } from '@/features/account/components/LocalDiaryNotice';
import { SignInStep } from '@/features/account/components/SignInStep';
import { useEmailForm } from './hooks/useEmailForm';

export function SignInPage() {
  const { t } = useTranslation('account');
  const { text, error, changeText, submit } = useEmailForm();
  return (
    <SignInStep
      title={t('email.title')}
      message={t('email.message')}
      submitButton={{ label: t('email.submit'), busy: submit.busy, onPress: submit.run }}
    >
      <Card>
        <Field
          autoFocus
          icon={Mail}
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={text}
          error={error}
          onChangeText={changeText}
          onSubmitEditing={() => void submit.run()}
        />
      </Card>
      <LocalDiaryNotice />
    </SignInStep>
  );
}
