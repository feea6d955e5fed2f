export const today = {}; // SLOT
