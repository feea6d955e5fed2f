// SLOT
export function NotificationBanner() {
  return null;
}
