export const ScanPhotoPage = () => null; // SLOT
