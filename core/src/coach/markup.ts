export interface TextSpan {
  text: string;
  isBold: boolean;
}

export interface TextBlock {
  /** "•" or "1." for a list item. */
  listMarker?: string;
  spans: TextSpan[];
}

const LIST_ITEM = /^(?:[-*•]|(\d{1,2})[.)])\s+(.+)$/;
const HEADING = /^#{1,6}\s+(.+)$/;
const HORIZONTAL_RULE = /^[-*_]{3,}$/;
const ITALIC = /(^|\s)\*([^\s*](?:[^*]*[^\s*])?)\*/g;

function parseSpans(line: string): TextSpan[] {
  // With a capture group, `split` returns the bold parts at the odd indexes.
  return line
    .split(/\*\*(.+?)\*\*/)
    .map((text, index) => ({ text: text.replace(ITALIC, '$1$2'), isBold: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

function parseBlock(line: string): TextBlock {
  const [, heading] = HEADING.exec(line) ?? [];
  if (heading) return { spans: [{ text: heading.replaceAll('**', ''), isBold: true }] };

  const [, ordinal, itemText] = LIST_ITEM.exec(line) ?? [];
  if (itemText) return { listMarker: ordinal ? `${ordinal}.` : '•', spans: parseSpans(itemText) };

  return { spans: parseSpans(line) };
}

/** Parses bold text, headings and lists. Links, images and HTML in a reply stay plain text. */
export function parseMarkup(text: string): TextBlock[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !HORIZONTAL_RULE.test(line))
    .map(parseBlock);
}
