export function useOfferToEndFast() {} // SLOT
