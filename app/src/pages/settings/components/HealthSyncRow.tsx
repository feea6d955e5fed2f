// SLOT
export function HealthSyncRow() {
  return null;
}
