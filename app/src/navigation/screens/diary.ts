import type { DiaryParams } from '../params/diary';
import type { Screens } from './types';

export const diaryScreens: Screens<Pick<DiaryParams, never>> = {};
