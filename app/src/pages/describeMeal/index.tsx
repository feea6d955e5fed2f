export const DescribeMealPage = () => null; // SLOT
