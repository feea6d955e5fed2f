// SLOT
export function TodayPage() {
  return null;
}
