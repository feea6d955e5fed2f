// SLOT
export function BackupRow() {
  return null;
}
