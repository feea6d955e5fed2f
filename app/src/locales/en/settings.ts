export const settings = {}; // SLOT
