export type BackupParams = Record<never, never>; // SLOT
