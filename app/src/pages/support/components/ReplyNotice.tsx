import Bell from 'lucide-react-native/icons/bell';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useLoaded } from '@/hooks/useLoaded';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';

/** Shown while the newest message awaits a reply. It offers notifications if they can be requested. */
export function ReplyNotice() {
  const { t } = useTranslation('support');
  const { reminders, services, support } = useRuntime();
  const newestMessage = useStore(support.thread.store, (state) => state.messages?.[0]);
  const readPermission = useCallback(() => services.push.permission(), [services]);
  const permission = useLoaded(readPermission, ['foreground']);

  const permissionRequest = useAction(async () => {
    await reminders.requestPermission();
    permission.reload();
  });

  if (newestMessage?.role !== 'user' || newestMessage.status !== 'sent') return null;
  return (
    <View style={[layout.centre, layout.stack]}>
      <Text variant="secondary" color="secondary" align="center">
        {t('awaitingReply')}
      </Text>
      {permission.data === 'undecided' && (
        <Button
          variant="secondary"
          size="small"
          icon={Bell}
          label={t('notifyMe')}
          onPress={permissionRequest.run}
        />
      )}
    </View>
  );
}
