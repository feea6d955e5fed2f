import { readMentions } from './mealPhrases';

test.each([
  ['180 g rice', 180],
  ['6 oz rice', 170.1],
])('%j states %d g', (text, expectedGrams) => {
  expect(readMentions(text)[0].statedGrams).toBeCloseTo(expectedGrams, 1);
});
