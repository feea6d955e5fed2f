export const pantry = {}; // SLOT
