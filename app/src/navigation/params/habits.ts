export type HabitsParams = Record<never, never>; // SLOT
