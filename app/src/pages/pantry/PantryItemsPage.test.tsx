import { MAX_PANTRY_ITEMS } from '@mesura/core/ideas/limits';
import { screen } from '@testing-library/react-native';
import { pressButton, renderRoute } from '../../../../tests/support/renderRoute';
import { openTestRuntime } from '../../../../tests/support/runtime';

test('Show all mounts only the first screenful of a full pantry', async () => {
  const { runtime } = await openTestRuntime();
  for (let index = 0; index < MAX_PANTRY_ITEMS; index += 1) {
    await runtime.pantry.saveItem({ name: `Food ${index}` });
  }
  renderRoute(runtime, 'Pantry');

  await pressButton('Show all 200');

  await screen.findByText('Food 0');
  expect(screen.getAllByText(/^Food \d+$/).length).toBe(18);
});
