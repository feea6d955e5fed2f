import { z } from 'zod';
import { readJsonReply } from './readReply';

const schema = z.object({ name: z.string() });

test.each([
  ['plain JSON', '{"name":"rice"}'],
  ['a code fence', '```json\n{"name":"rice"}\n```'],
  ['surrounding prose', 'Here it is {as requested}: {"name":"rice"} Enjoy!'],
  ['a reasoning block', '<think>{"name":"draft"}</think>{"name":"rice"}'],
  ['a wrapping array', '[{"name":"rice"}]'],
  ['an earlier draft', '{"name":"draft"} Correction: {"name":"rice"}'],
])('reads a reply with %s', (_description, text) => {
  expect(readJsonReply(text, schema)).toEqual({ name: 'rice' });
});

test('braces and escaped quotes inside a string do not end the object', () => {
  expect(readJsonReply('{"name":"a } \\" b"}', schema)).toEqual({ name: 'a } " b' });
});

test.each([
  ['no JSON', 'I cannot tell.'],
  ['another shape', '{"title":"rice"}'],
  ['a truncated array', '[{"name":"rice"},'],
  ['a truncated outer object', '{"items":[{"name":"rice"},'],
])('rejects a reply with %s', (_description, text) => {
  expect(() => readJsonReply(text, schema)).toThrow(expect.objectContaining({ kind: 'unusable' }));
});
