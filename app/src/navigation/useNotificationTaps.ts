import type { Destination } from '@mesura/core/reminders/reminder';
import { useEffect } from 'react';
import { useRuntime } from '@/runtime/context';
import { useNavigator } from './useNavigator';

/** Opens the screen of a tapped notification, including the tap that launched the app. */
export function useNotificationTaps() {
  const { diary, services } = useRuntime();
  const navigation = useNavigator();

  useEffect(() => {
    async function openDestination(destination: Destination) {
      switch (destination) {
        case 'support':
          return navigation.navigate('Support');
        case 'subscription':
          return navigation.navigate('Subscription');
        case 'weight':
          return navigation.navigate('AddWeight');
        case 'fasting':
          return navigation.popTo('Tabs', { screen: 'Fasting' });
        case 'today':
          await diary.showToday();
          return navigation.popTo('Tabs', { screen: 'Today' });
        default:
          // Add Food logs to the displayed day, which may be a past one.
          await diary.showToday();
          return navigation.navigate('AddFood', { slot: destination });
      }
    }
    return services.push.onTap((destination) => void openDestination(destination));
  }, [diary, navigation, services.push]);
}
