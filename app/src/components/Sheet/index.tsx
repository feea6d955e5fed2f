import { useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useConfirmDiscard } from '@/hooks/useLeaveGuard';
import { durations, useReducedMotion } from '@/styles/motion';
import { Layer } from '../Layer';
import { hideToast } from '../Toast';
import { SheetCard, type SheetProps } from './SheetCard';

interface GuardedSheetProps extends SheetProps {
  /** The sheet holds unsaved edits, so `onClose` is called only if the user agrees to discard them. */
  isDirty?: boolean;
}

/** A floating card over the page. An `overlay` route leaves `visible` out and goes back on close. */
export function Sheet({ visible = true, isDirty, onClose, ...props }: GuardedSheetProps) {
  const confirmDiscard = useConfirmDiscard();
  const reduced = useReducedMotion();
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);
  const isClosing = isMounted && !visible;

  useLayoutEffect(() => {
    if (!visible) return;
    hideToast();
    // An input on the covered page must not keep receiving keystrokes.
    Keyboard.dismiss();
  }, [visible]);

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setIsMounted(false), durations.sheet);
    return () => clearTimeout(timer);
  }, [isClosing]);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) await onClose();
  }

  if (!visible && (reduced || !isMounted)) return null;
  return (
    <Layer modal={visible}>
      <SheetCard visible={visible} onClose={requestClose} {...props} />
    </Layer>
  );
}
