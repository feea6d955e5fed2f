export const addFood = {}; // SLOT
