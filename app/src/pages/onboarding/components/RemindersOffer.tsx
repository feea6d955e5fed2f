// SLOT
export function RemindersOffer(_props: {
  accepted: boolean;
  onChange: (accepted: boolean) => void;
}) {
  return null;
}
