export const onboarding = {}; // SLOT
