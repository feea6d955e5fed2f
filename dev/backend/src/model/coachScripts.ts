import type { Script } from './script';

export const coachScripts: Script[] = []; // SLOT
