import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';

const READING_MS = 4000;
const DECIDING_MS = 8000;

export interface ToastOptions {
  message: string;
  /** Adds an Undo button. */
  undo?: () => unknown;
  action?: { label: string; onPress: () => unknown };
}

interface Toast extends ToastOptions {
  /** On the `performance.now()` clock. The mounted `ToastOutlet` hides the toast at this time. */
  expiresAt: number;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function hideToast() {
  toastStore.setState({ toast: null });
}

export function showToast(content: ToastOptions | string) {
  const options = typeof content === 'string' ? { message: content } : content;
  const durationMs = options.undo || options.action ? DECIDING_MS : READING_MS;
  toastStore.setState({ toast: { ...options, expiresAt: performance.now() + durationMs } });
  AccessibilityInfo.announceForAccessibility(options.message);
}
