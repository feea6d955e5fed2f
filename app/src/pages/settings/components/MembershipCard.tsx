// SLOT
export function MembershipCard() {
  return null;
}
