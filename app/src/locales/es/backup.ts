import type { backup as english } from '../en/backup';

export const backup: typeof english = {};
