import type { Files } from '@/ports/files';

export const phoneFiles = {} as Files; // SLOT
