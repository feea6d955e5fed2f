import type { pantry as english } from '../en/pantry';

export const pantry: typeof english = {};
