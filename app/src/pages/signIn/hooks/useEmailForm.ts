import { emailAddress } from '@mesura/core/contract/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useAction } from '@/hooks/useAction';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

export function useEmailForm() {
  const { t } = useTranslation('account');
  const { account } = useRuntime();
  const navigation = useNavigator();
  const getFailureMessage = useFailureMessage();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  const submit = useAction(async () => {
    const email = emailAddress.safeParse(text).data;
    if (!email) return setError(t('email.invalid'));
    setError(null);
    const result = await account.requestCode(email);
    if (!result.ok) return setError(getFailureMessage(result.failure));
    if (navigation.isFocused()) navigation.navigate('SignInCode', { email });
  });

  function changeText(value: string) {
    setText(value);
    setError(null);
  }

  return { text, error, changeText, submit };
}
