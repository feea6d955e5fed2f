// SLOT
export function WelcomePage() {
  return null;
}
