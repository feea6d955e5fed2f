import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface ChartMarkerProps {
  activeIndex: SharedValue<number>;
  /** The marker's position, size and colour at each item. */
  itemStyles: readonly Pick<ViewStyle, 'left' | 'top' | 'height' | 'backgroundColor'>[];
  style: StyleProp<ViewStyle>;
}

/** A view over the plot that follows the selected item on the UI thread. */
export function ChartMarker({ activeIndex, itemStyles, style }: ChartMarkerProps) {
  const activeStyle = useAnimatedStyle(() => ({ ...itemStyles[activeIndex.get()] }));
  return <Animated.View style={[{ position: 'absolute' }, style, activeStyle]} />;
}
