import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { hideToast } from '@/components/Toast';
import { GuestMergeSheet } from '@/features/account/components/GuestMergeSheet';
import { useOfferToEndFast } from '@/features/fasting/useOfferToEndFast';
import { ScreenVisibilityContext } from '@/hooks/screenVisibility';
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

/**
 * Pauses the subscriptions of a hidden tab. `freezeOnBlur` would too, but it can leave the wrong tab
 * on screen: https://github.com/software-mansion/react-native-screens/issues/4518
 */
function TabFrame({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  // Not `useIsFocused`, because the selected tab stays visible under a sheet.
  const isSelected = useNavigationState(({ index, routes }) => routes[index]?.key === routeKey);
  return <ScreenVisibilityContext value={isSelected}>{children}</ScreenVisibilityContext>;
}

export function Tabs() {
  useNotificationTaps();
  useOfferToEndFast();
  return (
    <TabBarInset value={useTabBarHeight()}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <TabFrame routeKey={route.key}>{children}</TabFrame>}
        screenListeners={{ tabPress: hideToast }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Today" component={TodayPage} />
        <Tab.Screen name="Fasting" getComponent={() => FastingPage} />
        <Tab.Screen name="Coach" getComponent={() => CoachPage} />
        <Tab.Screen name="Progress" getComponent={() => ProgressPage} />
      </Tab.Navigator>
      <GuestMergeSheet />
    </TabBarInset>
  );
}
