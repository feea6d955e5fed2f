import { DescribeMealPage } from '@/pages/describeMeal';
import { ScanPhotoPage } from '@/pages/scanPhoto';
import type { ScanParams } from '../params/scan';
import type { Screens } from './types';

export const scanScreens: Screens<ScanParams> = {
  ScanPhoto: { page: () => ScanPhotoPage },
  DescribeMeal: { page: () => DescribeMealPage },
};
