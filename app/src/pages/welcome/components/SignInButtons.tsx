// SLOT
export function SignInButtons() {
  return null;
}
