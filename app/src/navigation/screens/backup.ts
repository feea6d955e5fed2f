import type { BackupParams } from '../params/backup';
import type { Screens } from './types';

export const backupScreens: Screens<BackupParams> = {};
