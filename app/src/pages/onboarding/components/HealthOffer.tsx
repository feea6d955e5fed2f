// SLOT
export function HealthOffer(_props: { accepted: boolean; onChange: (accepted: boolean) => void }) {
  return null;
}
