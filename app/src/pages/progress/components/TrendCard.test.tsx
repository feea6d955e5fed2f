import { act, render, screen } from '@testing-library/react-native';
import { createWrapper } from '../../../../../tests/support/createWrapper';
import { TrendCard } from './TrendCard';

async function renderTrend(trend) {
  const progress = { weightPoints: [], trend: { kg: 85, ...trend } };
  render(<TrendCard progress={progress} />, { wrapper: await createWrapper() });
  // Lets the query for the goal's weigh-ins settle.
  await act(() => new Promise((resolve) => setTimeout(resolve, 10)));
}

test('a change that rounds to zero has no weekly rate', async () => {
  await renderTrend({ changeKg: 0.04, kgPerWeek: 0.05 });
  expect(screen.queryByText(/a week$/)).toBeNull();
});

test('a slow change keeps two decimals in its weekly rate', async () => {
  await renderTrend({ changeKg: 2, kgPerWeek: 0.05 });
  expect(screen.getByText('+0.05 kg a week')).toBeTruthy();
});
