// SLOT
export function ProgressPage() {
  return null;
}
