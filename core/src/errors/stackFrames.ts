/** `error.stack` starts with the message, which may itself contain lines that resemble frames. */
export function getStackFrames({ stack = '', message }: Error) {
  const messageIndex = stack.indexOf(message);
  if (messageIndex < 0) return [];
  const lines = stack.slice(messageIndex + message.length).split('\n');
  return lines.map((line) => line.trim()).filter((line) => line.startsWith('at '));
}
