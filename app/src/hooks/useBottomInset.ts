import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from './useKeyboardOpen';

/** The height that the tab bar covers, home bar included; `null` outside the tabs. */
export const TabBarInset = createContext<number | null>(null);

/** The room to leave at the bottom for the home bar and the tab bar. The keyboard covers both. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const tabBar = useContext(TabBarInset);
  return useKeyboardOpen() ? 0 : (tabBar ?? bottom);
}
