import { useEffect } from 'react';
import { useLayers } from '../Layer';

/** Keeps the page's toasts more than `height` points above the bottom of the screen. */
export function useToastClearance(height: number) {
  const { toastClearance } = useLayers();
  useEffect(() => {
    toastClearance.setState(height);
    return () => toastClearance.setState(0);
  }, [height, toastClearance]);
}
