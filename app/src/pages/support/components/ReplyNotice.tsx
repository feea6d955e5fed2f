import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useRemindersState } from '@/features/reminders/hooks';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';

/** Shown while the newest message awaits a reply. It offers notifications if they can be requested. */
export function ReplyNotice() {
  const { t } = useTranslation('support');
  const { reminders, support } = useRuntime();
  const newestMessage = useScreenStore(support.thread.store, (state) => state.messages?.[0]);
  const { permission } = useRemindersState();
  const permissionRequest = useAction(reminders.requestPermission);

  if (newestMessage?.role !== 'user' || newestMessage.status !== 'sent') return null;
  return (
    <View style={[layout.centre, layout.stack]}>
      <Text variant="secondary" color="secondary" align="center">
        {t('awaitingReply')}
      </Text>
      {permission === 'undecided' && (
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
