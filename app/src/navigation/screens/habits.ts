import { AddWeightPage } from '@/pages/addWeight';
import type { HabitsParams } from '../params/habits';
import { overlay, type Screens } from './types';

export const habitsScreens: Screens<HabitsParams> = {
  AddWeight: { page: () => AddWeightPage, options: overlay },
};
