export type AccountParams = Record<never, never>; // SLOT
