import { DescribeMealPage } from '@/pages/describeMeal';
import { ScanPhotoPage } from '@/pages/scanPhoto';
import type { ScanParams } from '../params/scan';
import type { Screens } from './types';

export const scanScreens: Screens<ScanParams> = {
  ScanPhoto: { page: () => ScanPhotoPage, options: { animation: 'fade' } },
  DescribeMeal: { page: () => DescribeMealPage, options: { animation: 'fade' } },
};
