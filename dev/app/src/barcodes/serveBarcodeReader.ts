export function serveBarcodeReader() {} // SLOT
