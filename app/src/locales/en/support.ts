export const support = {}; // SLOT
