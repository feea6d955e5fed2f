import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useHasAiConsent } from '@/features/consent/hooks';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useScreenQuery } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useOnline, useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';

function StatusMessage({ message, action }: { message: string; action?: ButtonProps }) {
  return (
    <>
      <Text variant="secondary" color="secondary" style={layout.shrink}>
        {message}
      </Text>
      {action && (
        <Button variant="tint" size="small" style={{ alignSelf: 'flex-start' }} {...action} />
      )}
    </>
  );
}

/** Requests the paragraph for `focusKey` as soon as there is consent and a connection. */
export function FocusRequest({ focusKey }: { focusKey: string }) {
  const { t } = useTranslation(['checkIn', 'common']);
  const { checkIn } = useRuntime();
  const isOnline = useOnline();
  const hasConsent = useHasAiConsent();
  const requestConsent = useAction(useRequireAiConsent());
  const getFailureMessage = useFailureMessage();
  const request = useScreenQuery({
    queryKey: ['remote', 'checkInFocus', focusKey],
    queryFn: checkIn.generateFocus,
    enabled: isOnline && hasConsent,
  });

  if (!isOnline) return <StatusMessage message={t('focus.offline')} />;
  if (!hasConsent) {
    const action = { label: t('focus.request'), onPress: requestConsent.run };
    return <StatusMessage message={t('focus.consent')} action={action} />;
  }
  if (!request.isFetching && (request.data || request.isError)) {
    const message = request.data ? getFailureMessage(request.data) : t('common:saveFailed');
    const action = { label: t('common:retry'), onPress: () => request.refetch() };
    return <StatusMessage message={message} action={action} />;
  }
  return (
    <View style={layout.row}>
      <Spinner size={16} />
      <StatusMessage message={t('focus.writing')} />
    </View>
  );
}
