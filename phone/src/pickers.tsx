import type { Pickers } from '@/ports/pickers';

export const phonePickers = {} as Pickers; // SLOT
