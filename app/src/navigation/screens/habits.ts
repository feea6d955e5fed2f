import { AddWeightPage } from '@/pages/addWeight';
import { EditFastPage } from '@/pages/editFast';
import { FastHistoryPage } from '@/pages/fastHistory';
import { WeightEntriesPage } from '@/pages/weightEntries';
import type { HabitsParams } from '../params/habits';
import { overlay, type Screens } from './types';

export const habitsScreens: Screens<HabitsParams> = {
  AddWeight: { page: () => AddWeightPage, options: overlay },
  WeightEntries: { page: () => WeightEntriesPage },
  EditFast: { page: () => EditFastPage, options: overlay },
  FastHistory: { page: () => FastHistoryPage },
};
