import { DietPage } from '@/pages/diet';
import { PantryPage } from '@/pages/pantry';
import type { CoachParams } from '../params/coach';
import type { Screens } from './types';

export const coachScreens: Screens<CoachParams> = {
  Diet: { page: () => DietPage },
  Pantry: { page: () => PantryPage },
};
