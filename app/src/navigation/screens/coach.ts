import type { CoachParams } from '../params/coach';
import type { Screens } from './types';

export const coachScreens: Screens<CoachParams> = {};
