export const search = {}; // SLOT
