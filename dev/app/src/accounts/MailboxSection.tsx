// SLOT
export function MailboxSection() {
  return null;
}
