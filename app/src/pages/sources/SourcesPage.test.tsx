import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { sourceTopics } from '@/features/sources/topics';
import { pressButton, renderRoute } from '../../../../tests/support/renderRoute';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { CITATIONS } from './citations';
import { HEALTH_FIGURES } from './figures';

async function renderSources(topic) {
  const context = await openTestRuntime();
  renderRoute(context.runtime, 'Sources', { topic });
  await screen.findByText('Health sources');
  return context;
}

const press = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} }));

afterEach(() => jest.restoreAllMocks());

test('every citation belongs to a figure', () => {
  const citedIds = sourceTopics
    .flatMap((topic) => HEALTH_FIGURES[topic])
    .flatMap(({ citations }) => citations);
  expect(new Set(citedIds)).toEqual(new Set(Object.keys(CITATIONS)));
});

test.each([
  ['targets', '10 × kg + 6.25 × cm − 5 × age'],
  ['targets', '20% less to lose fat, 10% more to gain muscle'],
  ['weight', '7,700 kcal per kg, 3,500 kcal per lb'],
  ['fasting', '16:8 and 18:6'],
])('the %s topic shows "%s"', async (topic, value) => {
  await renderSources(topic);
  expect(screen.getByText(value)).toBeTruthy();
});

test('a citation opens its URL', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSources('targets');

  await press('link', /Adult BMI Categories/);

  expect(openURL.mock.calls).toEqual([[CITATIONS.bmiCategories.url]]);
});

test('a citation that fails to open shows an error', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  await renderSources('targets');

  await press('link', /Adult BMI Categories/);

  expect(await screen.findByText(/Couldn't open the link/)).toBeTruthy();
});

test.each([
  ['Goals', undefined, 'Targets'],
  ['Tabs', { screen: 'Coach' }, 'Coach'],
])('the link on %s %j opens the %s topic', async (routeName, params, topicLabel) => {
  const { runtime } = await openTestRuntime();
  renderRoute(runtime, routeName, params);

  await pressButton('Health sources and citations');

  expect(await screen.findByRole('radio', { name: topicLabel, checked: true })).toBeTruthy();
});
