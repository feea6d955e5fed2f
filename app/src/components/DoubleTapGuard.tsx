// When a tap changes the screen, the second tap of a double tap would press whichever control
// appears under the finger.
import { useLayoutEffect } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';
import { size } from '@/styles/tokens';

const DOUBLE_TAP_TIMEOUT_MS = 350;

type Position = { left: number; top: number };

let recentTapPosition: Position | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
const blockedPosition = createStore<Position | null>(() => null);

function clearTap() {
  recentTapPosition = null;
  blockedPosition.setState(null);
}

export function recordTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
  clearTimeout(timer);
  // A press from a keyboard or a screen reader has no coordinates.
  if (!pageY) return clearTap();
  recentTapPosition = { left: pageX, top: pageY };
  timer = setTimeout(clearTap, DOUBLE_TAP_TIMEOUT_MS);
}

/** On mount and when `viewKey` changes, blocks touches around a recent tap until its timeout. */
export function useDoubleTapGuard(viewKey?: string | number) {
  useLayoutEffect(() => blockedPosition.setState(recentTapPosition), [viewKey]);
}

/** Receives the blocked touches. The page in front mounts it above its sheets and toasts. */
export function DoubleTapGuard() {
  useDoubleTapGuard();
  const position = useStore(blockedPosition);
  return position && <View collapsable={false} style={[styles.blocker, position]} />;
}

const styles = StyleSheet.create({
  blocker: { position: 'absolute', width: size.touch, height: size.touch, margin: -size.touch / 2 },
});
