import type { Placement } from '@mesura/core/diary/entry';

export type BarcodeParams = {
  ScanBarcode: Placement;
  /** Opened by LabelScanCard, which receives the result. */
  ScanLabel: undefined;
};
