import { JSONParser } from '@streamparser/json';
import type { TextListener } from './model';
import { withoutReasoning } from './readReply';

const JSON_OPENING = /(?:\[\s*)?\{\s*"/;
/** Longer text before the JSON may be reasoning whose opening tag was in the prompt. */
const MAX_PREAMBLE_LENGTH = 200;

/** Returns `text` from the start of its JSON, or undefined if that has not begun. */
function findJsonText(text: string) {
  const answer = withoutReasoning(text);
  const start = answer.slice(0, MAX_PREAMBLE_LENGTH).search(JSON_OPENING);
  // `answer` is trimmed, but trailing whitespace may be inside an unfinished string.
  return start < 0 ? undefined : text.slice(text.lastIndexOf(answer) + start);
}

/**
 * Returns a listener that calls `onItem` with each completed element of the reply's `items`, or of
 * a reply that is a bare array. It stops at invalid JSON, or when `onItem` throws.
 */
export function parseStreamedItems(onItem: (item: unknown) => void): TextListener {
  let preamble = '';
  let parser: JSONParser | undefined;
  let isStopped = false;

  return (delta) => {
    if (isStopped) return;
    if (parser) return parser.write(delta);

    preamble += delta;
    // The opening ends in a quote, so long reasoning is not searched again for every token.
    const jsonText = delta.includes('"') && findJsonText(preamble);
    if (!jsonText) return;
    parser = new JSONParser({
      paths: [jsonText.startsWith('[') ? '$.*' : '$.items.*'],
      keepStack: false,
    });
    parser.onValue = ({ value }) => onItem(value);
    // Validating the whole reply reports the error. A closing fence also ends up here.
    parser.onError = () => (isStopped = true);
    parser.write(jsonText);
  };
}
