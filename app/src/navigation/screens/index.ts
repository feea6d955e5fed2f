import { accountScreens } from './account';
import { backupScreens } from './backup';
import { barcodeScreens } from './barcode';
import { coachScreens } from './coach';
import { diaryScreens } from './diary';
import { habitsScreens } from './habits';
import { remindersScreens } from './reminders';
import { scanScreens } from './scan';
import { settingsScreens } from './settings';
import { subscriptionScreens } from './subscription';

export const screens = {
  ...accountScreens,
  ...backupScreens,
  ...barcodeScreens,
  ...coachScreens,
  ...diaryScreens,
  ...habitsScreens,
  ...remindersScreens,
  ...scanScreens,
  ...settingsScreens,
  ...subscriptionScreens,
};
