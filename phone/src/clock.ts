import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import type { Clock } from '@/ports/clock';

export const phoneClock: Clock = {
  now: () => Date.now(),
  // The system is asked each time, since the JavaScript engine keeps the zone that it started in.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  onJump(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
