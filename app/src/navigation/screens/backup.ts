import { BackupPage } from '@/pages/backup';
import type { BackupParams } from '../params/backup';
import type { Screens } from './types';

export const backupScreens: Screens<BackupParams> = { Backup: { page: () => BackupPage } };
