import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useAction } from '@/hooks/useAction';
import { useNow, useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { size } from '@/styles/tokens';

// A new code invalidates the previous one, which may still be in delivery.
const RESEND_DELAY_MS = 30_000;

export function ResendButton({ email, onResent }: { email: string; onResent: () => void }) {
  const { t } = useTranslation('account');
  const { account, clock } = useRuntime();
  const getFailureMessage = useFailureMessage();
  const [sentAt, setSentAt] = useState(() => clock.now());
  const elapsedMs = Math.max(0, useNow(1000) - sentAt);
  const remainingSeconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000);

  const resend = useAction(async () => {
    const result = await account.requestCode(email);
    if (!result.ok) return showToast(getFailureMessage(result.failure));
    setSentAt(clock.now());
    onResent();
    showToast(t('code.resent'));
  });

  return (
    <View style={[layout.centre, { minHeight: size.touch }]}>
      {remainingSeconds > 0 ? (
        <Text tabular variant="secondary" color="secondary" align="center">
          {t('code.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button variant="text" label={t('code.resend')} busy={resend.busy} onPress={resend.run} />
      )}
    </View>
  );
}
