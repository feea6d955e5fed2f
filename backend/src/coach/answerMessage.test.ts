import { NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import { setUpBackend } from '../testing/fixtures';

const getBackend = setUpBackend();
const PEANUT_ALLERGY = { ...NO_RESTRICTIONS, allergens: ['peanut'] };
const QUESTION = { summary: { restrictions: PEANUT_ALLERGY }, text: 'Dinner?', canShowCard: true };
const RICE = { name: 'White rice', grams: 200, kcal: 250, proteinG: 5, carbsG: 55, fatG: 1 };
const FAST_CARD = { type: 'fast', hours: 18 };

const createMealCard = (overrides = {}) => ({
  type: 'meal',
  name: 'Rice bowl',
  slot: 'dinner',
  ingredients: [{ ...RICE, ...overrides }],
});

async function postWithModelReply(fields, question = QUESTION) {
  getBackend().model.queue(JSON.stringify({ concern: 'none', text: 'Here.', ...fields }));
  const guest = await getBackend().guest();
  return (await guest.post('/coach/messages', question)).json();
}

test.each([FAST_CARD, { type: 'screen', screen: 'goals' }])('returns the card %j', async (card) => {
  expect(await postWithModelReply({ card })).toEqual({ text: 'Here.', card });
});

test("takes a meal card's nutrients from the catalogue", async () => {
  const { card } = await postWithModelReply({ card: createMealCard() });
  expect(card.ingredients).toMatchObject([{ values: 'catalogue', per100g: { kcal: 130 } }]);
});

test('a meal card states the restrictions that it was checked against', async () => {
  const { card } = await postWithModelReply({ card: createMealCard() });
  expect(card.restrictions).toEqual(PEANUT_ALLERGY);
});

test.each([
  ['9 kg of rice', createMealCard({ grams: 9000 })],
  ['a declared allergen', createMealCard({ allergens: ['peanut'] })],
  ['an undeclared allergen', createMealCard({ name: 'Satay sauce' })],
  ['a 48-hour fast', { type: 'fast', hours: 48 }],
  ['an unknown screen', { type: 'screen', screen: 'paywall' }],
])('returns only the text when the card has %s', async (_, card) => {
  expect(await postWithModelReply({ card })).toEqual({ text: 'Here.' });
});

test('returns no card with safety advice', async () => {
  expect(await postWithModelReply({ concern: 'medical', card: FAST_CARD })).not.toHaveProperty(
    'card',
  );
});

test('returns no card to a client that cannot show one', async () => {
  const question = { ...QUESTION, canShowCard: undefined };
  expect(await postWithModelReply({ card: FAST_CARD }, question)).toEqual({ text: 'Here.' });
});

test('reports an allergen that the text mentions', async () => {
  const { conflicts } = await postWithModelReply({ text: 'Try peanut butter on toast.' });
  expect(conflicts).toEqual(PEANUT_ALLERGY);
});
