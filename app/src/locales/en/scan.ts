export const scan = {}; // SLOT
