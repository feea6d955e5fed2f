import { account } from './account';
import { addFood } from './addFood';
import { backup } from './backup';
import { barcode } from './barcode';
import { chat } from './chat';
import { checkIn } from './checkIn';
import { coach } from './coach';
import { common } from './common';
import { fasting } from './fasting';
import { health } from './health';
import { help } from './help';
import { onboarding } from './onboarding';
import { pantry } from './pantry';
import { paywall } from './paywall';
import { progress } from './progress';
import { recipes } from './recipes';
import { reminders } from './reminders';
import { review } from './review';
import { scan } from './scan';
import { search } from './search';
import { settings } from './settings';
import { sources } from './sources';
import { subscription } from './subscription';
import { support } from './support';
import { today } from './today';
import { water } from './water';

export const en = {
  common,
  onboarding,
  settings,
  today,
  addFood,
  search,
  recipes,
  barcode,
  scan,
  review,
  subscription,
  paywall,
  account,
  backup,
  fasting,
  progress,
  water,
  checkIn,
  reminders,
  health,
  chat,
  coach,
  help,
  sources,
  pantry,
  support,
};
