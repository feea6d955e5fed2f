import { CHAT_SUMMARY_MAX_BYTES, countJsonBytes, truncateSummary } from './chatSummary';

const createSummary = (foodCount, pantryCount, name = 'Grilled chicken breast with herbs') => ({
  foods: Array.from({ length: foodCount }, (_, index) => ({ name, kcal: foodCount - index })),
  pantry: Array(pantryCount).fill(name),
});

test('keeps a summary that fits', () => {
  expect(truncateSummary(createSummary(12, 20))).toEqual(createSummary(12, 20));
});

test.each(['Rice', '寿司'.repeat(30)])(
  'fits a full diary and pantry of %s into the limit',
  (name) => {
    const summary = truncateSummary(createSummary(100, 200, name));
    expect(countJsonBytes(summary)).toBeLessThanOrEqual(CHAT_SUMMARY_MAX_BYTES);
  },
);

test('omits the lowest-energy foods and counts them', () => {
  const { foods, omitted } = truncateSummary(createSummary(100, 0));
  expect(foods.at(-1).kcal).toBe(omitted.foods + 1);
});
