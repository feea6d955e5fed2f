import type { RemindersParams } from '../params/reminders';
import type { Screens } from './types';

export const remindersScreens: Screens<RemindersParams> = {};
