import type { z } from 'zod';
import { ModelError } from './model';

/** Some chat templates open the tag in the prompt, so a reply may hold only its end. */
export const withoutReasoning = (text: string) =>
  text
    .replace(/^[\s\S]*<\/think(?:ing)?>/i, '')
    .replace(/<think(?:ing)?>[\s\S]*$/i, '')
    .trim();

/** Yields each outermost object or array of objects. An unclosed one ends the search. */
function* extractJsonTexts(text: string) {
  const opening = /(?:\[\s*)?\{\s*"/g;
  const token = /"(?:[^"\\]|\\[\s\S])*"?|[{}[\]]/g;
  for (let start = opening.exec(text); start; start = opening.exec(text)) {
    token.lastIndex = start.index;
    let depth = 0;
    do {
      const next = token.exec(text)?.[0];
      if (next === undefined) return;
      if (next === '{' || next === '[') depth += 1;
      if (next === '}' || next === ']') depth -= 1;
    } while (depth > 0);
    opening.lastIndex = token.lastIndex;
    yield text.slice(start.index, token.lastIndex);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Reads JSON through fences, reasoning and prose. Of several, the last valid one counts. */
export function readJsonReply<Shape extends z.ZodType>(
  text: string,
  shape: Shape,
): z.output<Shape> {
  const reply = [...extractJsonTexts(withoutReasoning(text))]
    .map(parseJson)
    // An array is either the reply or a wrapper around it.
    .flatMap((value): unknown[] => (Array.isArray(value) ? [...value, value] : [value]))
    .map((candidate) => shape.safeParse(candidate))
    .findLast((each) => each.success);
  if (!reply) throw new ModelError('unusable');
  return reply.data;
}

/** Several times what the largest output cap allows, so only a runaway reply exceeds it. */
const MAX_TEXT_REPLY_LENGTH = 20_000;

/** Returns prose for display. Rejects degenerate output: only symbols, or unbounded repetition. */
export function readTextReply(text: string): string {
  if (text.length > MAX_TEXT_REPLY_LENGTH || !/[\p{L}\p{N}]/u.test(text)) {
    throw new ModelError('unusable');
  }
  return text;
}
