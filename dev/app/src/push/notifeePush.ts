import {
  getAlarmSlackMs,
  CHANNEL,
  createMessageRelay,
  fromData,
  isDue,
  toData,
} from '@mesura/phone/src/push/common';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Push, PushPermission } from '@/ports/push';
import { devClock } from '../clock/devClock';
import { createTapRelay } from './tapRelay';

function permissionOf({ authorizationStatus }: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Real notifications on a phone, timed by the dev clock. */
export function createNotifeePush(): Push {
  const taps = createTapRelay();
  const open = (notification?: Notification) =>
    fromData(notification?.data).forEach(({ opens }) => taps.tap(opens));
  async function handle({ type, detail }: Event) {
    if (type === EventType.PRESS) open(detail.notification);
  }
  notifee.onForegroundEvent(handle);
  notifee.onBackgroundEvent(handle);
  // On iOS, the tap that launched the app arrives as an event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => open(initial?.notification));
  }

  const push: Push = {
    ...createMessageRelay(),
    slackMs: getAlarmSlackMs(),
    onTap: taps.onTap,
    permission: async () => permissionOf(await notifee.getNotificationSettings()),
    register: async () => permissionOf(await notifee.requestPermission()),
    async schedule(reminder) {
      const { id, at, title, body } = reminder;
      const channelId = await notifee.createChannel(CHANNEL);
      const android = { channelId, pressAction: { id: 'default' } };
      const notification = { id, title, body, android, data: toData(reminder) };
      const timestamp = at - devClock.state.getState().shiftMs;
      if (isDue(timestamp)) {
        await notifee.cancelTriggerNotification(id);
        await notifee.displayNotification(notification);
        return;
      }
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    cancel: (id) => notifee.cancelNotification(id),
    clear: () => notifee.cancelAllNotifications(),
    async pending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers
        .flatMap(({ notification }) => fromData(notification.data))
        .sort((a, b) => a.at - b.at);
    },
  };

  devClock.state.subscribe(async () => {
    for (const reminder of await push.pending()) await push.schedule(reminder);
  });
  return push;
}
