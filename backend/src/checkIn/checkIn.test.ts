import { checkInFocus } from '@mesura/core/contract/checkIn';
import { createProUser, setUpBackend } from '../testing/fixtures';
import { generateFocus } from '.';

const getBackend = setUpBackend();
const BODY = {
  goal: 'fat_loss',
  averages: {
    fullDayCount: 6,
    eaten: { kcal: 2140, proteinG: 141 },
    target: { kcal: 2226, proteinG: 153 },
    meals: [{ slot: 'breakfast', kcal: 900, proteinG: 14 }],
  },
  fastDayCount: 5,
  weightChange: -0.4,
  restrictions: { diet: 'unrestricted', allergens: ['peanut'], avoidedFoods: [] },
};

const generateFromReply = (text) =>
  generateFocus(async () => JSON.stringify({ text }), checkInFocus.input.parse(BODY), 'en');

test('POST /coach/check-in requires Pro', async () => {
  const guest = await getBackend().guest();
  expect((await guest.post('/coach/check-in', BODY)).statusCode).toBe(403);
});

test("POST /coach/check-in returns a paragraph about the week's meals", async () => {
  const subscriber = await createProUser(getBackend());
  const response = await subscriber.post('/coach/check-in', BODY);
  expect(response.json().text).toContain('Breakfast averaged 14 g');
});

test('generateFocus accepts figures from the summary', async () => {
  const text = 'You ate 2,140 kcal a day and were 12 g short of protein. Add eggs.';
  expect(await generateFromReply(text)).toEqual({ text });
});

test.each([
  ['a calorie target of its own', 'Aim for 1,900 kcal this week.'],
  ['an allergen', 'Add peanut butter to breakfast.'],
  ['an unsafe intake', 'Try eating 900 kcal a day.'],
  ['too much text', 'Keep going. '.repeat(60)],
  ['no text', ' '],
])('generateFocus rejects a paragraph with %s', async (_, text) => {
  await expect(generateFromReply(text)).rejects.toMatchObject({ kind: 'unusable' });
});
