import type { Range } from '../numbers';

export const WEIGHT_KG_RANGE: Range = { min: 25, max: 350 };
