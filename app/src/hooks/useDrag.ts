import { useMemo } from 'react';
import { PanResponder, type PanResponderGestureState } from 'react-native';
import { useLatest } from './useLatest';

interface DragHandlers {
  /** `x` counts from the view's left edge. */
  onStart?: (x: number) => void;
  onMove: (gesture: PanResponderGestureState) => void;
  onEnd?: (gesture: PanResponderGestureState) => void;
  /** The system took the touch away, to scroll for example. */
  onCancel?: () => void;
}

/**
 * Returns the pan handlers of a draggable view. On Android, a parent ScrollView can take over the
 * touch only if `allowsScrolling` is true.
 */
export function useDrag(handlers: DragHandlers, { allowsScrolling = false } = {}) {
  const latest = useLatest(handlers);
  return useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onShouldBlockNativeResponder: () => !allowsScrolling,
        onPanResponderTerminationRequest: (_, { dx, dy }) => Math.abs(dy) > Math.abs(dx),
        onPanResponderGrant: ({ nativeEvent }) => latest().onStart?.(nativeEvent.locationX),
        onPanResponderMove: (_, gesture) => latest().onMove(gesture),
        onPanResponderRelease: (_, gesture) => latest().onEnd?.(gesture),
        onPanResponderTerminate: () => latest().onCancel?.(),
      }).panHandlers,
    [allowsScrolling, latest],
  );
}
