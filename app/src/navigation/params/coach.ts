export type CoachParams = Record<never, never>; // SLOT
