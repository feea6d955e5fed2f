// SLOT
export function OnboardingPage() {
  return null;
}
