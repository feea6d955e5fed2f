import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { createStore, useStore } from 'zustand';
import { logError } from '@/errors/logError';

export const durations = { value: 600, sheet: 280, fade: 150, press: 100, spin: 800, scan: 2400 };

/** A browser has no native driver, and warns when it is asked for one. */
export const nativeDriver = { useNativeDriver: Platform.OS !== 'web' };
export const easeOut = Easing.out(Easing.cubic);

const reducedMotion = createStore<boolean>(() => false);
export const useReducedMotion = () => useStore(reducedMotion);

/** Follows the system's setting. Returns the way to stop. */
export function watchReducedMotion() {
  const update = (reduced: boolean) => reducedMotion.setState(reduced);
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription.remove();
}

export const useAnimatedValue = (initial: number) => useState(() => new Animated.Value(initial))[0];

interface Transition {
  from?: number;
  duration?: number;
  easing?: (time: number) => number;
}

/** A value for a transform or an opacity that follows `target`, at once under reduced motion. */
export function useTransition(target: number, transition: Transition = {}) {
  const { from = target, duration = durations.value, easing = easeOut } = transition;
  const reduced = useReducedMotion();
  const value = useAnimatedValue(reduced ? target : from);
  const heading = useRef(from);
  useEffect(() => {
    if (heading.current === target) return;
    heading.current = target;
    if (reduced) value.setValue(target);
    else Animated.timing(value, { toValue: target, duration, easing, ...nativeDriver }).start();
  }, [duration, easing, reduced, target, value]);
  return value;
}

/** The light haptic tick of a stepper, a ruler or a slider. */
export const tick = () => void selectionAsync().catch((error) => logError('haptics', error));
