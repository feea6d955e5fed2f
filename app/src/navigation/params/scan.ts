export type ScanParams = Record<never, never>; // SLOT
