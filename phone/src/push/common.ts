import { HOUR_MS } from '@mesura/core/days';
import type { ScheduledReminder } from '@mesura/core/reminders/reminder';
import { Platform } from 'react-native';
import type { Push, PushMessage } from '@/ports/push';

export const CHANNEL = { id: 'mesura', name: 'Mesura' };

const ANDROID_12_API_LEVEL = 31;
/** The libraries refuse a time that has passed by the moment that it reaches native code. */
const SHORTEST_WAIT_MS = 2000;

/** From Android 12, an app without SCHEDULE_EXACT_ALARM gets its alarms up to an hour late. */
export const getAlarmSlackMs = () =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL ? HOUR_MS : 0;

export const isDue = (at: number) => at < Date.now() + SHORTEST_WAIT_MS;

// The reminder rides along whole, since iOS reports a trigger only as the wait that it began with.
export const toData = (reminder: ScheduledReminder) => ({ reminder: JSON.stringify(reminder) });
export const fromData = (data?: Record<string, unknown> | null): ScheduledReminder[] =>
  typeof data?.reminder === 'string' ? [JSON.parse(data.reminder) as ScheduledReminder] : [];

export function createMessageRelay(): Pick<Push, 'onMessage' | 'receive'> {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    receive: (message) => listeners.forEach((listener) => listener(message)),
  };
}
