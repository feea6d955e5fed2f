export type SettingsParams = Record<never, never>; // SLOT
