import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { hideToast } from '@/components/Toast';
import { useOfferToEndFast } from '@/features/fasting/useOfferToEndFast';
import { TabBarInset } from '@/hooks/useBottomInset';
import { CoachPage } from '@/pages/coach';
import { FastingPage } from '@/pages/fasting';
import { ProgressPage } from '@/pages/progress';
import { TodayPage } from '@/pages/today';
import type { TabParams } from './params';
import { TabBar } from './TabBar';
import { useTabBarHeight } from './TabBar/geometry';
import { useNotificationTaps } from './useNotificationTaps';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  useNotificationTaps();
  useOfferToEndFast();
  return (
    <TabBarInset value={useTabBarHeight()}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ tabPress: hideToast }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Today" component={TodayPage} />
        <Tab.Screen name="Fasting" getComponent={() => FastingPage} />
        <Tab.Screen name="Coach" getComponent={() => CoachPage} />
        <Tab.Screen name="Progress" getComponent={() => ProgressPage} />
      </Tab.Navigator>
    </TabBarInset>
  );
}
