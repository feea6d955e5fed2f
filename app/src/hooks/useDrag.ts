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

/** Props that make a view follow a finger. */
export function useDrag(handlers: DragHandlers) {
  const latest = useLatest(handlers);
  return useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderTerminationRequest: (_, { dx, dy }) => Math.abs(dy) > Math.abs(dx),
        onPanResponderGrant: ({ nativeEvent }) => latest().onStart?.(nativeEvent.locationX),
        onPanResponderMove: (_, gesture) => latest().onMove(gesture),
        onPanResponderRelease: (_, gesture) => latest().onEnd?.(gesture),
        onPanResponderTerminate: () => latest().onCancel?.(),
      }).panHandlers,
    [latest],
  );
}
