import type { HabitsParams } from '../params/habits';
import type { Screens } from './types';

export const habitsScreens: Screens<HabitsParams> = {};
