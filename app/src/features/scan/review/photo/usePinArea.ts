import type { Size } from '@mesura/core/pins/geometry';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/styles/tokens';

/** The part of a photo of `visibleSize` that is clear of the status bar and the header's controls. */
export function usePinArea({ width, height }: Size, photoCount: number) {
  const top = useSafeAreaInsets().top + space.xs;
  const createControlRect = (x: number, controlWidth: number = size.touch) => ({
    x,
    y: top,
    width: controlWidth,
    height: size.touch,
  });
  const buttons = [space.gutter, width - space.gutter - size.touch].map((x) =>
    createControlRect(x),
  );
  const pickerWidth = photoCount * size.touch;
  const picker = createControlRect((width - pickerWidth) / 2, pickerWidth);
  return {
    bounds: { x: space.sm, y: top, width: width - 2 * space.sm, height: height - top - space.sm },
    obstacles: photoCount > 1 ? [...buttons, picker] : buttons,
  };
}
