import type BottomSheet from '@gorhom/bottom-sheet';
import { startTransition, useEffect, useRef, useState } from 'react';

/** Makes a BottomSheet follow `visible`, and reopens it if `onClose` declines a pull down. */
export function useSheetPosition(visible: boolean, onClose: () => unknown) {
  const sheetRef = useRef<BottomSheet>(null);
  const [pullDownCount, setPullDownCount] = useState(0);

  useEffect(() => {
    if (visible) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [pullDownCount, visible]);

  async function handleSheetClosed() {
    if (!visible) return;
    await onClose();
    // A transition renders last, after an accepted close has changed `visible`.
    startTransition(() => setPullDownCount((count) => count + 1));
  }

  return { sheetRef, handleSheetClosed };
}
