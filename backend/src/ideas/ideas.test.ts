import { NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import { createProUser, setUpBackend } from '../testing/fixtures';

const getBackend = setUpBackend();
const REQUEST = {
  pantry: [{ name: 'Chicken', quantity: '400 g' }, 'Rice', 'Eggs'],
  remaining: { kcal: 400, proteinG: 60, carbsG: 80, fatG: 20 },
};
const RICE = { name: 'Rice', grams: 100, kcal: 130, proteinG: 3, carbsG: 28, fatG: 0 };

const createModelReply = (...names) =>
  JSON.stringify({
    ideas: names.map((name) => ({ name, ingredients: [{ ...RICE, name }], method: 'Boil.' })),
  });

const getQuestion = (index) => JSON.parse(getBackend().model.requests[index].turns[0].text);
const listIdeaNames = (response) => response.json().ideas.map(({ name }) => name);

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
  expect(getQuestion(0).pantry).toEqual(['Rice']);
});

test('sends dairy substitutes to the model despite a milk allergy', async () => {
  const pantry = ['Dairy-free yogurt', 'Cashew milk'];
  await requestIdeas({ pantry, restrictions: { ...NO_RESTRICTIONS, allergens: ['milk'] } });
  expect(getQuestion(0).pantry).toEqual(pantry);
});

test('sends the model a positive budget for an exceeded macro', async () => {
  await requestIdeas({ remaining: { ...REQUEST.remaining, fatG: -12 } });
  expect(getQuestion(0).budget.fatG).toBe(5);
});

describe('when two of four ideas are rejected', () => {
  const PEANUT_ALLERGY = { restrictions: { ...NO_RESTRICTIONS, allergens: ['peanut'] } };

  function requestWithRetryReply(retryReply) {
    getBackend().model.always(retryReply);
    getBackend().model.queue(createModelReply('One', 'Two', 'Peanut rice', 'Satay'));
    return requestIdeas(PEANUT_ALLERGY);
  }

  test('a retry completes the three', async () => {
    const response = await requestWithRetryReply(createModelReply('Three'));
    expect(listIdeaNames(response)).toEqual(['One', 'Two', 'Three']);
  });

  test('the retry states the reasons', async () => {
    await requestWithRetryReply(createModelReply('Three'));
    expect(getQuestion(1).rejected).toEqual([
      { name: 'Peanut rice', reason: 'The restrictions exclude: Peanut rice.' },
      { name: 'Satay', reason: 'The restrictions exclude: Satay.' },
    ]);
  });

  test.each([
    ['adds none', createModelReply('Satay')],
    ['fails', { status: 500 }],
  ])('the other two are returned if the retry %s', async (_, retryReply) => {
    expect(listIdeaNames(await requestWithRetryReply(retryReply))).toEqual(['One', 'Two']);
  });
});

test('fails when two attempts yield no idea', async () => {
  getBackend().model.always(createModelReply());
  expect((await requestIdeas()).statusCode).toBe(502);
});

test.each([
  ['empty_pantry', { pantry: [] }],
  ['target_reached', { remaining: { ...REQUEST.remaining, kcal: -150 } }],
])('responds %s without calling the model', async (expectedCode, overrides) => {
  expect((await requestIdeas(overrides)).json().code).toBe(expectedCode);
  expect(getBackend().model.requests).toEqual([]);
});
