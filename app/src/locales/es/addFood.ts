import type { addFood as english } from '../en/addFood';

export const addFood: typeof english = {};
