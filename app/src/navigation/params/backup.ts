export type BackupParams = { Backup: undefined };
