export type RemindersParams = Record<never, never>; // SLOT
