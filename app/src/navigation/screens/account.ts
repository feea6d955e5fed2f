import type { AccountParams } from '../params/account';
import type { Screens } from './types';

export const accountScreens: Screens<AccountParams> = {};
