import type { scan as english } from '../en/scan';

export const scan: typeof english = {};
