import { z } from 'zod';
import { removeUnsupportedKeywords } from './portableSchema';

test('removes bounds at every depth', () => {
  const schema = z.toJSONSchema(z.array(z.int().min(1).nullable()).min(2).max(3));
  expect(removeUnsupportedKeywords(schema)).toEqual({
    type: 'array',
    items: { anyOf: [{ type: 'integer' }, { type: 'null' }] },
  });
});

test('keeps a field that has the name of a keyword', () => {
  const schema = { properties: { maximum: { type: 'number' } }, required: ['maximum'] };
  expect(removeUnsupportedKeywords(schema)).toEqual(schema);
});
