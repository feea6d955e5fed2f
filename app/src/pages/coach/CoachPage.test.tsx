import { NO_RESTRICTIONS } from '@mesura/core/diet/restrictions';
import { createIdea } from '@mesura/core/ideas/testing/createIdea';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderRoute } from '../../../../tests/support/renderRoute';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { logFood, RICE } from '../../../../tests/support/startedRuntime';

const OFFLINE = { ok: false, failure: { kind: 'offline' } };
const FREE_LIMIT = { ok: false, failure: { kind: 'limit', reason: 'free_limit' } };
const MEAL_CARD = {
  type: 'meal',
  name: 'Rice bowl',
  ingredients: createIdea('Rice bowl').ingredients,
  restrictions: NO_RESTRICTIONS,
};

const renderCoach = (runtime) => renderRoute(runtime, 'Tabs', { screen: 'Coach' });

/** Every coach request resolves to `result`. */
async function openRuntime(result) {
  const { runtime } = await openTestRuntime();
  jest
    .spyOn(runtime.api, 'call')
    .mockImplementation(async ({ path }) => (path === '/coach/messages' ? result : OFFLINE));
  await runtime.consent.grant();
  return runtime;
}

async function receiveCard(card) {
  const runtime = await openRuntime({ ok: true, value: { text: 'Reply', card } });
  await runtime.coach.sendMessage('Question');
  return runtime;
}

test.each([
  ['scan', 'ScanPhoto'],
  ['search', 'Search'],
  ['fasting', 'Fasting'],
  ['weight', 'AddWeight'],
  ['goals', 'Goals'],
])('the %s card opens %s', async (screenId, routeName) => {
  const navigation = renderCoach(await receiveCard({ type: 'screen', screen: screenId }));
  await pressButton(/^(Open |Scan a meal|Search foods|Add your weight)/);
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe(routeName));
});

describe('a meal card', () => {
  const addAllergy = ({ coach }) =>
    coach.saveRestrictions({ ...NO_RESTRICTIONS, allergens: ['gluten'] });

  async function undoLogThenAddAllergy(runtime) {
    const [reply] = await runtime.coach.thread.readNewestMessages(1);
    const change = await runtime.coach.logMealCard(reply.id, MEAL_CARD, 'dinner');
    await change.undo();
    await addAllergy(runtime);
  }

  test('is offered under the restrictions that it was checked against', async () => {
    renderCoach(await receiveCard(MEAL_CARD));
    expect(await screen.findByText(/^Log as/)).toBeOnTheScreen();
  });

  test.each([
    ['it was never logged', addAllergy],
    ['its logging was undone', undoLogThenAddAllergy],
  ])('is withdrawn by a new allergy if %s', async (_, applyChange) => {
    const runtime = await receiveCard(MEAL_CARD);
    await applyChange(runtime);
    renderCoach(runtime);
    await screen.findByText(/^Your diet or allergies have changed/);
    expect(screen.queryByText(/^Log as/)).toBeNull();
  });
});

test.each([
  ['the phone', 5],
  ['the server', 0],
])('a message after advice opens no Paywall when %s enforces the limit', async (_, usedCount) => {
  const runtime = await openRuntime(FREE_LIMIT);
  await runtime.coach.thread.addUnsentMessage('I want to kill myself');
  runtime.subscription.usageStore.setState({ coach: usedCount });
  const navigation = renderCoach(runtime);
  await screen.findByText('I want to kill myself');

  fireEvent.changeText(screen.getByPlaceholderText('Ask your coach'), 'Please answer me');
  await pressButton('Send');

  await screen.findByText(/^You've used today's free allowance/);
  expect(navigation.getCurrentRoute().name).toBe('Coach');
});

test('in imperial units, the summary lists foods in ounces', async () => {
  const { runtime } = await openTestRuntime({ person: { units: 'imperial' } });
  await logFood(runtime, { items: [{ ...RICE, grams: 170 }] });
  renderCoach(runtime);
  await pressButton('What your coach sees');
  expect(await screen.findByText(/ 6\soz/)).toBeTruthy();
});
