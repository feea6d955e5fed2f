import { loadSampleHistory } from '@mesura/dev-app/src/samples/loadSampleHistory';
import { screen, waitFor } from '@testing-library/react-native';
import { setCachedPro } from '../../../../tests/support/pro';
import { pressButton, renderRoute } from '../../../../tests/support/renderRoute';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { logFood, RICE } from '../../../../tests/support/startedRuntime';

async function openSubscriber(person = {}) {
  const { runtime } = await openTestRuntime({ person });
  await setCachedPro(runtime);
  return runtime;
}

test('a week under 1,200 kcal a day gets advice that links to Get help', async () => {
  const runtime = await openSubscriber();
  await logFood(runtime, { date: '2026-12-30', items: [{ ...RICE, grams: 1150 }] });
  const navigation = renderRoute(runtime, 'CheckIn');
  await screen.findByText(/^Please talk to a doctor/);

  await pressButton(/Get help/);

  expect(navigation.getCurrentRoute().name).toBe('GetHelp');
});

describe('with fat loss under BMI 18.5', () => {
  async function openUnderweightSubscriber() {
    const runtime = await openSubscriber({ weightKg: 57 });
    await loadSampleHistory(runtime, 30);
    return runtime;
  }

  test('the advice switches the goal', async () => {
    const runtime = await openUnderweightSubscriber();
    renderRoute(runtime, 'CheckIn');
    await pressButton('Switch to better habits');
    await waitFor(() => expect(runtime.profile.current().goal).toBe('habits'));
  });

  test('the history suggests no target', async () => {
    const runtime = await openUnderweightSubscriber();
    const checkIn = await runtime.checkIn.loadCurrent();
    const pastCheckIn = { ...checkIn, report: { ...checkIn.report, currentKcal: 4000 } };
    renderRoute(runtime, 'CheckIn', { pastCheckIn });
    await screen.findByText(/^about /);
    expect(screen.queryByText(/^Mesura suggested/)).toBeNull();
  });
});
