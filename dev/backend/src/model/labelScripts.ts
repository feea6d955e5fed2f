import type { Script } from './script';

export const labelScripts: Script[] = []; // SLOT
