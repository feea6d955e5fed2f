import type { ScanParams } from '../params/scan';
import type { Screens } from './types';

export const scanScreens: Screens<ScanParams> = {};
