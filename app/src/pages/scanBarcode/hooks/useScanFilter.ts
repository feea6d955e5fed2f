import { parseBarcode } from '@mesura/core/barcode/barcode';
import { useRef } from 'react';
import { useLatest } from '@/hooks/useLatest';
import { useRuntime } from '@/runtime/context';

/** The time that the user has to move the camera away from a dismissed product. */
export const RESCAN_COOLDOWN_MS = 3000;

/**
 * Filters the camera's results, which repeat while a barcode is in view. `onBarcode` receives the
 * key from `parseBarcode`.
 */
export function useScanFilter(onBarcode: (barcode: string) => unknown, isPaused: boolean) {
  const { clock } = useRuntime();
  const getLatest = useLatest({ onBarcode, isPaused });
  const cooldown = useRef({ barcode: '', endsAt: 0 });

  return {
    handleScan(scannedText: string) {
      const parsed = parseBarcode(scannedText);
      if (!parsed.ok || getLatest().isPaused) return;
      const { barcode, endsAt } = cooldown.current;
      if (parsed.barcode === barcode && clock.now() < endsAt) return;
      getLatest().onBarcode(parsed.barcode);
    },

    startCooldown(barcode: string) {
      cooldown.current = { barcode, endsAt: clock.now() + RESCAN_COOLDOWN_MS };
    },
  };
}
