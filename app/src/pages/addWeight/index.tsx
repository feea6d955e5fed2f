export const AddWeightPage = () => null; // SLOT
