// SLOT
export function NotificationsSection() {
  return null;
}
