import { AboutPage } from '@/pages/about';
import { GoalsPage } from '@/pages/goals';
import { SettingsPage } from '@/pages/settings';
import type { SettingsParams } from '../params/settings';
import type { Screens } from './types';

export const settingsScreens: Screens<SettingsParams> = {
  Settings: { page: () => SettingsPage },
  Goals: { page: () => GoalsPage },
  About: { page: () => AboutPage },
};
