// SLOT
export function CoachPage() {
  return null;
}
