// SLOT
export function AiNotificationsRow() {
  return null;
}
