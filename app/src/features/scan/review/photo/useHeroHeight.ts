import { clamp } from '@mesura/core/numbers';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/styles/tokens';

/** These exclude the status bar. */
const PHOTO_HEIGHT_RANGE = { min: 170, max: 400 };
const HEIGHT_WITHOUT_PHOTO = 160;

/** The height left for the photo above `sheetHeight` of content that must not scroll. */
export function useHeroHeight(sheetHeight: number, hasPhoto: boolean) {
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - top - Math.max(bottom, space.md) - sheetHeight;
  return top + (hasPhoto ? clamp(freeHeight, PHOTO_HEIGHT_RANGE) : HEIGHT_WITHOUT_PHOTO);
}
