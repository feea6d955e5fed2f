export const fasting = {}; // SLOT
