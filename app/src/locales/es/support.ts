import type { support as english } from '../en/support';

export const support: typeof english = {};
