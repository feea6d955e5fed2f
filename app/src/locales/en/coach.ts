export const coach = {}; // SLOT
