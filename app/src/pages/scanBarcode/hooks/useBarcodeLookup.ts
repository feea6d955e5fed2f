import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BarcodeMatch } from '@/features/barcode';
import { useAction } from '@/hooks/useAction';
import { useNavigator, useVisit } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

/** The scanner's state. A match opens the product sheet. */
export function useBarcodeLookup(onUnknownBarcode?: (barcode: string) => void) {
  const { t } = useTranslation();
  const { barcodes } = useRuntime();
  const navigation = useNavigator();
  const visit = useVisit();
  const [match, setMatch] = useState<BarcodeMatch>();
  const [openSheet, setOpenSheet] = useState<'input' | 'product' | null>(null);

  async function loadMatch(barcode: string) {
    const newMatch = await barcodes.findMatch(barcode);
    setMatch(newMatch);
    setOpenSheet(newMatch ? 'product' : null);
    return newMatch;
  }

  const lookUp = useAction(async (barcode: string) => {
    if (await loadMatch(barcode)) return;
    // The camera can report the barcode again while the page is closing.
    if (!navigation.isFocused()) return;
    if (onUnknownBarcode) return onUnknownBarcode(barcode);
    await visit('OwnFood', { barcode });
    await loadMatch(barcode);
  }, t('loadFailed'));

  const edit = useAction(async ({ barcode, serving: { foodId } }: BarcodeMatch) => {
    await visit('OwnFood', foodId ? { id: foodId } : { barcode });
    await loadMatch(barcode);
  }, t('loadFailed'));

  return { match, openSheet, setOpenSheet, lookUpBarcode: lookUp.run, editMatch: edit.run };
}
