import { screen } from '@testing-library/react-native';
import { renderRoute } from '../../../../../tests/support/renderRoute';
import { openTestRuntime } from '../../../../../tests/support/runtime';

test('Progress counts the remaining weight from the trend, not from the last weigh-in', async () => {
  const { runtime } = await openTestRuntime({ person: { goalWeightKg: 80, goalStartKg: 85 } });
  await runtime.weight.record({ date: '2027-01-05', kg: 85 });
  await runtime.weight.record({ date: '2027-01-06', kg: 86 });
  await runtime.weight.record({ date: '2027-01-07', kg: 84 });
  renderRoute(runtime, 'Tabs', { screen: 'Progress' });

  expect(await screen.findByText('85.0 kg')).toBeVisible();
  expect(screen.getByText('5.0 kg to go')).toBeVisible();
});
