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

export const toastStore = createStore<{ toast: ToastOptions | null }>(() => ({ toast: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast() {
  clearTimeout(timer);
  toastStore.setState({ toast: null });
}

export function showToast(content: ToastOptions | string) {
  const toast = typeof content === 'string' ? { message: content } : content;
  clearTimeout(timer);
  timer = setTimeout(hideToast, toast.undo || toast.action ? DECIDING_MS : READING_MS);
  toastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}
