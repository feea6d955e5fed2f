import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/styles/tokens';

export const TAB_HEIGHT = 50;
export const ADD_BUTTON_SIZE = 56;
/** How far the add button extends above the bar's top edge. */
export const ADD_BUTTON_OVERHANG = 22;

/** Includes the add button's overhang and the bottom safe area. */
export function useTabBarHeight() {
  const { bottom } = useSafeAreaInsets();
  return ADD_BUTTON_OVERHANG + TAB_HEIGHT + Math.max(bottom, space.sm);
}
