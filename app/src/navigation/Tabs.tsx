import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useOfferToEndFast } from '@/features/fasting/useOfferToEndFast';
import { CoachPage } from '@/pages/coach';
import { FastingPage } from '@/pages/fasting';
import { ProgressPage } from '@/pages/progress';
import { TodayPage } from '@/pages/today';
import type { TabParams } from './params';
import { useNotificationTaps } from './useNotificationTaps';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  useNotificationTaps();
  useOfferToEndFast();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayPage} />
      <Tab.Screen name="Fasting" getComponent={() => FastingPage} />
      <Tab.Screen name="Coach" getComponent={() => CoachPage} />
      <Tab.Screen name="Progress" getComponent={() => ProgressPage} />
    </Tab.Navigator>
  );
}
