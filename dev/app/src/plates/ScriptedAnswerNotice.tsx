// SLOT
export function ScriptedAnswerNotice() {
  return null;
}
