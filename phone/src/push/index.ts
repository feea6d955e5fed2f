import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push, PushPermission } from '@/ports/push';
import { getAlarmSlackMs, CHANNEL, createMessageRelay, fromData, isDue, toData } from './common';

// Android 13 says "denied" before it has ever asked, so `status` cannot tell the two apart.
function permissionOf(answer: Notifications.NotificationPermissionsStatus): PushPermission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'undecided' : 'denied';
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL.id, {
    name: CHANNEL.name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function triggerAt(date: number): Notifications.NotificationTriggerInput {
  const channelId = CHANNEL.id;
  if (isDue(date)) return Platform.OS === 'android' ? { channelId } : null;
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId };
}

/** Local notifications only: no push token is ever asked for. */
export function createPhonePush(): Push {
  // Without a handler, nothing is shown while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ...createMessageRelay(),
    slackMs: getAlarmSlackMs(),
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
    async register() {
      // Android asks only once a channel exists.
      await createChannel();
      const ios = { allowAlert: true, allowSound: true };
      return permissionOf(await Notifications.requestPermissionsAsync({ ios }));
    },
    async schedule(reminder) {
      const { id, at, title, body } = reminder;
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: toData(reminder) },
        trigger: triggerAt(at),
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap(({ content }) => fromData(content.data));
    },
    onTap(listener) {
      function handle(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        for (const { opens } of fromData(response.notification.request.content.data)) {
          listener(opens);
        }
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handle);
      handle(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
