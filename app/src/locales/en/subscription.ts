export const subscription = {}; // SLOT
