import type { barcode as english } from '../en/barcode';

export const barcode: typeof english = {};
