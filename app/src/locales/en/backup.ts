export const backup = {}; // SLOT
