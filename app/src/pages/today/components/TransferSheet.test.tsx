import { rice } from '@mesura/core/diary/testing/foods';
import { screen, userEvent } from '@testing-library/react-native';
import { pressButton, renderRoute } from '../../../../../tests/support/renderRoute';
import { openTestRuntime } from '../../../../../tests/support/runtime';

test('moving a meal to another slot keeps its date', async () => {
  const { runtime } = await openTestRuntime();
  const date = runtime.calendar.today();
  await runtime.diary.log({ date, slot: 'lunch', source: 'manual', items: [rice] });
  renderRoute(runtime, 'Tabs');

  await pressButton('Copy, move or save Lunch');
  await userEvent.press(await screen.findByRole('radio', { name: 'Move to' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Dinner' }));
  await pressButton('Move meal');

  expect(await runtime.diary.entriesOn(date)).toMatchObject([{ name: rice.name, slot: 'dinner' }]);
});
