import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { layout } from '@/styles/layout';
import type { TabParams } from '../params';
import { AddFoodButton } from './AddFoodButton';
import { ADD_BUTTON_OVERHANG, useTabBarHeight } from './geometry';
import { TabBarBackground } from './TabBarBackground';
import { TabButton } from './TabButton';

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const height = useTabBarHeight();
  const isKeyboardOpen = useKeyboardOpen();
  if (isKeyboardOpen) return null;

  function selectTab({ key, name }: (typeof state.routes)[number]) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={[layout.passThrough, styles.bar, { height }]}>
      <TabBarBackground height={height} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Fragment key={route.key}>
            {index === state.routes.length / 2 && <View style={styles.notchSpacer} />}
            <TabButton
              routeName={route.name as keyof TabParams}
              selected={index === state.index}
              onPress={() => selectTab(route)}
            />
          </Fragment>
        ))}
      </View>
      <AddFoodButton onPress={() => navigation.navigate('AddFood')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  tabs: { flex: 1, flexDirection: 'row', marginTop: ADD_BUTTON_OVERHANG },
  notchSpacer: { width: '23%' },
});
