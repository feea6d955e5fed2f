// SLOT
export function AiConsentRow() {
  return null;
}
