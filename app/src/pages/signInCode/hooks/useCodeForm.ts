import { CODE_LENGTH } from '@mesura/core/signInCode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useAction } from '@/hooks/useAction';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

export function useCodeForm(email: string) {
  const { t } = useTranslation('account');
  const { account, lifetime, session } = useRuntime();
  const navigation = useNavigator();
  const getFailureMessage = useFailureMessage();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);

  function describeRejectedCode(lockoutSeconds: number | undefined) {
    if (!lockoutSeconds) return t('code.invalid');
    const minutes = Math.ceil(lockoutSeconds / 60);
    return minutes > 60
      ? t('code.lockedHours', { hours: Math.ceil(minutes / 60) })
      : t('code.lockedMinutes', { count: minutes });
  }

  const submit = useAction(async (submittedCode: string) => {
    if (submittedCode.length < CODE_LENGTH) {
      return setError(t('code.incomplete', { length: CODE_LENGTH }));
    }
    setError(null);
    const wasPastWelcome = session.pastWelcome.get();
    const result = await account.signInWithCode(email, submittedCode);
    if (result.ok) {
      // A change of diary or of `pastWelcome` removes the sign-in pages by itself.
      if (lifetime.hasEnded() || session.pastWelcome.get() !== wasPastWelcome) return;
      navigation.popTo('Account');
    } else if (result.failure.kind === 'rejected') {
      setCode('');
      setError(describeRejectedCode(result.failure.retryAfterSeconds));
    } else {
      setError(getFailureMessage(result.failure));
    }
  });

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '');
    // A code pasted after some typed digits replaces them. An extra typed digit is ignored.
    const isPasted = digits.length - code.length >= CODE_LENGTH;
    const nextCode = isPasted ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH);
    if (nextCode === code) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) void submit.run(nextCode);
  }

  function resetForm() {
    setCode('');
    setError(null);
  }

  return { code, error, changeCode, resetForm, submit };
}
