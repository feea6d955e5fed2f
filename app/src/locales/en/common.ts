export const common = {}; // SLOT
