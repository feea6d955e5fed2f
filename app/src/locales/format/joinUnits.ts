/** Puts a non-breaking space between each number and its unit, for text that may wrap. */
export const joinUnits = (text: string) =>
  text.replace(/(\d) (kcal|kg|lb|cm|g|ml|fl oz)\b/g, '$1\u00a0$2');
