import { ScanBarcodePage } from '@/pages/scanBarcode';
import { ScanLabelPage } from '@/pages/scanLabel';
import type { BarcodeParams } from '../params/barcode';
import type { Screens } from './types';

export const barcodeScreens: Screens<BarcodeParams> = {
  ScanBarcode: { page: () => ScanBarcodePage, options: { animation: 'fade' } },
  ScanLabel: { page: () => ScanLabelPage, options: { animation: 'fade' } },
};
