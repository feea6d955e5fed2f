import type { Push } from '@/ports/push';

export const createPhonePush = (): Push => ({}); // SLOT
