import type { Script } from './script';

export const mealScripts: Script[] = []; // SLOT
