import { NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import { createProUser, setUpBackend } from '../testing/fixtures';

const getBackend = setUpBackend();
const REQUEST = {
  pantry: [{ name: 'Chicken', quantity: '400 g' }, 'Rice', 'Eggs'],
  remaining: { kcal: 400, proteinG: 60, carbsG: 80, fatG: 20 },
};
const RICE = { name: 'Rice', grams: 100, kcal: 130, proteinG: 3, carbsG: 28, fatG: 0 };

const createModelReply = (...names) =>
  JSON.stringify({ ideas: names.map((name) => ({ name, ingredients: [RICE], method: 'Boil.' })) });

async function requestIdeas(overrides = {}, headers?) {
  const subscriber = await createProUser(getBackend());
  return subscriber.post('/ideas', { ...REQUEST, ...overrides }, headers);
}

test('requires Pro', async () => {
  const guest = await getBackend().guest();
  expect((await guest.post('/ideas', REQUEST)).statusCode).toBe(403);
});

test('returns three ideas within the remaining kcal', async () => {
  const { ideas } = (await requestIdeas()).json();
  expect(ideas.map(({ kcal }) => kcal > 300 && kcal <= 400)).toEqual([true, true, true]);
});

test("writes ideas in the user's language", async () => {
  const { ideas } = (
    await requestIdeas({ pantry: ['Pollo', 'Arroz'] }, { 'accept-language': 'es' })
  ).json();
  expect(ideas.map(({ name }) => name)).toContain('Bol de pollo y arroz');
});

test('hides excluded pantry items from the model', async () => {
  await requestIdeas({ restrictions: { ...NO_RESTRICTIONS, diet: 'vegan' } });
  expect(JSON.parse(getBackend().model.requests[0].turns[0].text).pantry).toEqual(['Rice']);
});

test('asks again when a rejected idea leaves fewer than three', async () => {
  getBackend().model.queue(
    createModelReply('One', 'Two', 'Peanut rice'),
    createModelReply('Three'),
  );
  const response = await requestIdeas({
    restrictions: { ...NO_RESTRICTIONS, allergens: ['peanut'] },
  });
  expect(response.json().ideas.map(({ name }) => name)).toEqual(['One', 'Two', 'Three']);
});

test('fails when two attempts yield fewer than three ideas', async () => {
  getBackend().model.always(createModelReply('One', 'Two'));
  expect((await requestIdeas()).statusCode).toBe(502);
});

test.each([
  ['empty_pantry', { pantry: [] }],
  ['target_reached', { remaining: { ...REQUEST.remaining, kcal: -150 } }],
])('responds %s without calling the model', async (expectedCode, overrides) => {
  expect((await requestIdeas(overrides)).json().code).toBe(expectedCode);
  expect(getBackend().model.requests).toEqual([]);
});
