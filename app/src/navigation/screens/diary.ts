import { AddFoodPage } from '@/pages/addFood';
import { EditEntryPage } from '@/pages/editEntry';
import { ManualEntryPage } from '@/pages/manualEntry';
import { MealPage } from '@/pages/meal';
import { OwnFoodPage } from '@/pages/ownFood';
import { PickFoodPage, SearchPage } from '@/pages/search';
import type { DiaryParams } from '../params/diary';
import { overlay, type Screens } from './types';

export const diaryScreens: Screens<DiaryParams> = {
  AddFood: { page: () => AddFoodPage, options: overlay },
  ManualEntry: { page: () => ManualEntryPage },
  Search: { page: () => SearchPage },
  PickFood: { page: () => PickFoodPage },
  EditEntry: { page: () => EditEntryPage },
  Meal: { page: () => MealPage },
  OwnFood: { page: () => OwnFoodPage },
};
