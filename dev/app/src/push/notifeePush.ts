import type { Push } from '@/ports/push';

export const createNotifeePush = (): Push => ({}); // SLOT
