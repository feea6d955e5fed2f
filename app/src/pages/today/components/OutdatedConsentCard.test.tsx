import { screen, waitFor } from '@testing-library/react-native';
import { setCachedPro } from '../../../../../tests/support/pro';
import { pressButton, renderRoute } from '../../../../../tests/support/renderRoute';
import { openTestRuntime } from '../../../../../tests/support/runtime';

/** A subscriber who enabled AI notifications under consent version 1. */
async function renderToday() {
  const { runtime } = await openTestRuntime();
  jest.spyOn(runtime.api, 'call').mockResolvedValue({ ok: true, value: { aiProvider: 'Acme' } });
  await setCachedPro(runtime);
  await runtime.settings.define('aiConsent', false).set(true);
  await runtime.aiNotifications.setEnabled(true);
  renderRoute(runtime, 'Tabs');
  return runtime;
}

test.each([
  { buttons: ['See what is shared', 'Allow'], expected: true },
  { buttons: ['Turn them off'], expected: false },
])('$buttons sets consent and notifications to $expected', async ({ buttons, expected }) => {
  const { consent, reminders } = await renderToday();
  for (const name of buttons) await pressButton(name);
  await waitFor(() => expect(screen.queryAllByText(/notifications are paused/).length).toBe(0));

  const { enabled } = reminders.store.getState().reminders.find(({ kind }) => kind === 'ai');
  expect([consent.isGranted(), enabled]).toEqual([expected, expected]);
});

test("the sheet lists the weekly check-in's data", async () => {
  await renderToday();
  await pressButton('See what is shared');
  expect(await screen.findByText(/weekly check-in sends .*weight change/)).toBeOnTheScreen();
});
