export const review = {}; // SLOT
