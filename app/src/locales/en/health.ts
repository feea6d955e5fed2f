export const health = {}; // SLOT
