import type { subscription as english } from '../en/subscription';

export const subscription: typeof english = {};
