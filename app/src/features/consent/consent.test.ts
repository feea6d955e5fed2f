import { setCachedPro } from '../../../../tests/support/pro';
import { openTestRuntime } from '../../../../tests/support/runtime';
import { startTestRuntime } from '../../../../tests/support/startedRuntime';

const storeVersionOneConsent = ({ settings }, isAccepted = true) =>
  settings.define('aiConsent', false).set(isAccepted);

test('consent to version 1 does not grant the current version', async () => {
  const { runtime } = await openTestRuntime();
  await storeVersionOneConsent(runtime);
  expect(runtime.consent.isGranted()).toBe(false);
});

test.each([true, false])('isOutdated is %s for that version 1 decision', async (isAccepted) => {
  const { runtime } = await openTestRuntime();
  await storeVersionOneConsent(runtime, isAccepted);
  expect(runtime.consent.isOutdated()).toBe(isAccepted);
});

test('a renewed consent survives a restart', async () => {
  const { runtime, restart } = await openTestRuntime();
  await storeVersionOneConsent(runtime);
  await runtime.consent.grant();
  expect((await restart()).consent.isGranted()).toBe(true);
});

test.each([
  ['version 1', 0, storeVersionOneConsent],
  ['the current version', 1, ({ consent }) => consent.grant()],
])('with consent to %s, a background run makes %d AI requests', async (_, expected, accept) => {
  const { runtime, reopenInBackground } = await startTestRuntime();
  await setCachedPro(runtime);
  await runtime.reminders.requestPermission();
  await runtime.aiNotifications.setEnabled(true);

  const background = await reopenInBackground();
  await accept(background);
  const offline = { ok: false, failure: { kind: 'offline' } };
  jest.spyOn(background.api, 'call').mockResolvedValue(offline);
  const request = jest.spyOn(background.api, 'callWithModelTimeout').mockResolvedValue(offline);
  await background.runInBackground();
  expect(request).toHaveBeenCalledTimes(expected);
});
