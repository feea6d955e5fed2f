import { splitIntoChunks } from './chunks';

test('splitIntoChunks keeps a surrogate pair in one chunk', () => {
  expect([...splitIntoChunks('a🍍bc🍍d', 2)]).toEqual(['a🍍', 'bc', '🍍', 'd']);
});
