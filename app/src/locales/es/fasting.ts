import type { fasting as english } from '../en/fasting';

export const fasting: typeof english = {};
