import { parseMarkup } from './markup';

const createSpan = (text, isBold = false) => ({ text, isBold });

test('parses bold spans', () => {
  expect(parseMarkup('You have **600 kcal** left')).toEqual([
    { spans: [createSpan('You have '), createSpan('600 kcal', true), createSpan(' left')] },
  ]);
});

test('parses bulleted and numbered list items', () => {
  const markers = parseMarkup('- Eggs\n* Rice\n\n2) Beans').map(({ listMarker }) => listMarker);
  expect(markers).toEqual(['•', '•', '2.']);
});

test('renders a heading as a bold line', () => {
  expect(parseMarkup('## **Your week**')).toEqual([{ spans: [createSpan('Your week', true)] }]);
});

test('removes italic markers', () => {
  expect(parseMarkup('Eat *slowly* today')).toEqual([{ spans: [createSpan('Eat slowly today')] }]);
});

test.each(['<b>hello</b>', '![x](https://example.com/x.png)', '2 * 3 * 4', '-0.4 kg', '**open'])(
  'keeps %j as plain text',
  (text) => {
    expect(parseMarkup(text)).toEqual([{ spans: [createSpan(text)] }]);
  },
);
