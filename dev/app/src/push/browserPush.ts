import type { Push } from '@/ports/push';

export const createBrowserPush = (): Push => ({}); // SLOT
