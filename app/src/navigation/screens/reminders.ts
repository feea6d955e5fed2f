import { AiNotificationsPage } from '@/pages/aiNotifications';
import { QuietHoursPage } from '@/pages/quietHours';
import { RemindersPage } from '@/pages/reminders';
import type { RemindersParams } from '../params/reminders';
import type { Screens } from './types';

export const remindersScreens: Screens<RemindersParams> = {
  Reminders: { page: () => RemindersPage },
  QuietHours: { page: () => QuietHoursPage },
  AiNotifications: { page: () => AiNotificationsPage },
};
