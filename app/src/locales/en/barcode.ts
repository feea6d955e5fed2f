export const barcode = {}; // SLOT
