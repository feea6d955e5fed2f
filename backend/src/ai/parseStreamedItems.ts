import { JSONParser } from '@streamparser/json';
import type { TextListener } from './model';
import { withoutReasoning } from './readReply';

const JSON_OPENING = /(?:\[\s*)?\{\s*"/;
/** Longer text before the JSON may be reasoning whose opening tag was in the prompt. */
const MAX_PREAMBLE_LENGTH = 200;
/** These end a field or an item. Other tokens are buffered, as each write is costly. */
const FLUSH_CHARACTERS = /[},]/;

/** Returns `text` from the start of its JSON, or undefined if that has not begun. */
function findJsonText(text: string) {
  const answer = withoutReasoning(text);
  const start = answer.slice(0, MAX_PREAMBLE_LENGTH).search(JSON_OPENING);
  // `answer` is trimmed, but trailing whitespace may be inside an unfinished string.
  return start < 0 ? undefined : text.slice(text.lastIndexOf(answer) + start);
}

interface ItemListeners {
  onItem: (item: unknown) => void;
  /** Receives the unfinished item after each field of its `extra`. */
  onPartialItem: (item: unknown) => void;
}

/**
 * Returns a listener that calls `onItem` with each completed element of the reply's `items`, or of
 * a reply that is a bare array. It stops at invalid JSON, or when a listener throws.
 */
export function parseStreamedItems({ onItem, onPartialItem }: ItemListeners): TextListener {
  let pendingText = '';
  let parser: JSONParser | undefined;
  let isStopped = false;

  function createParser(isBareArray: boolean) {
    const itemPath = isBareArray ? '$.*' : '$.items.*';
    const itemDepth = isBareArray ? 1 : 2;
    const itemParser = new JSONParser({
      paths: [itemPath, `${itemPath}.extra.*`],
      keepStack: false,
    });
    itemParser.onValue = ({ value, stack }) =>
      stack.length === itemDepth ? onItem(value) : onPartialItem(stack.at(-1)?.value);
    // Validating the whole reply reports the error. A closing fence also ends up here.
    itemParser.onError = () => (isStopped = true);
    return itemParser;
  }

  return (delta) => {
    if (isStopped) return;
    pendingText += delta;
    if (!parser) {
      // The opening ends in a quote, so long reasoning is not searched again for every token.
      const jsonText = delta.includes('"') && findJsonText(pendingText);
      if (!jsonText) return;
      parser = createParser(jsonText.startsWith('['));
      pendingText = jsonText;
    } else if (!FLUSH_CHARACTERS.test(delta)) return;
    parser.write(pendingText);
    pendingText = '';
  };
}
