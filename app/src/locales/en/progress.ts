export const progress = {}; // SLOT
