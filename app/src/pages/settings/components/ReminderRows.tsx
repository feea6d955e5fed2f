// SLOT
export function ReminderRows() {
  return null;
}
