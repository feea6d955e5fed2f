import { HOUR_MS } from '@mesura/core/days';
import { Platform } from 'react-native';
import { createPhonePush } from '.';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// The library's own JavaScript runs, and jest-expo forwards its native calls to these mocks.
const { requireNativeModule } = jest.requireActual('expo-modules-core');
const scheduler = requireNativeModule('ExpoNotificationScheduler');
const presenter = requireNativeModule('ExpoNotificationPresenter');
const permissions = requireNativeModule('ExpoNotificationPermissionsModule');
const emitter = requireNativeModule('ExpoNotificationsEmitter');

const reminder = {
  id: 'lunch@2027-01-07',
  kind: 'meal',
  at: Date.now() + HOUR_MS,
  title: 'Time for lunch',
  body: 'Log it.',
  opens: 'lunch',
};

/** Schedules `reminder` and returns the request as the native module would report it. */
async function scheduleRequest(push) {
  await push.schedule(reminder);
  const [identifier, content] = scheduler.scheduleNotificationAsync.mock.lastCall;
  return { identifier, content };
}

afterEach(() => jest.clearAllMocks());

test('schedule passes the id, the text and a date trigger', async () => {
  await createPhonePush().schedule(reminder);
  expect(scheduler.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    reminder.id,
    { title: 'Time for lunch', body: 'Log it.' },
    { type: 'date', timestamp: reminder.at },
  ]);
});

test('schedule uses an immediate trigger for a time that has passed', async () => {
  await createPhonePush().schedule({ ...reminder, at: Date.now() - 1 });
  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    reminder.id,
    expect.anything(),
    null,
  );
});

test('pending returns the reminder that was scheduled', async () => {
  const push = createPhonePush();
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([await scheduleRequest(push)]);
  expect(await push.pending()).toEqual([reminder]);
});

test('cancel removes a notification whether it is pending or displayed', async () => {
  await createPhonePush().cancel(reminder.id);
  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(reminder.id);
  expect(presenter.dismissNotificationAsync).toHaveBeenCalledWith(reminder.id);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undecided'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undecided'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('permission maps %j to %s', async (response, expected) => {
  permissions.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await createPhonePush().permission()).toBe(expected);
});

test('register requests alerts and sounds', async () => {
  permissions.requestPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await createPhonePush().register();
  expect(permissions.requestPermissionsAsync).toHaveBeenCalledWith({
    allowAlert: true,
    allowSound: true,
  });
});

test('onTap consumes the tap that launched the app', async () => {
  const push = createPhonePush();
  const request = await scheduleRequest(push);
  emitter.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  const listener = jest.fn();
  push.onTap(listener);
  expect(listener.mock.calls).toEqual([['lunch']]);
  expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [30, 0],
  [31, HOUR_MS],
  [35, HOUR_MS],
])('slackMs on Android API level %d is %d', (apiLevel, expectedSlackMs) => {
  const os = jest.replaceProperty(Platform, 'OS', 'android');
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const { slackMs } = createPhonePush();
  os.restore();
  version.mockRestore();
  expect(slackMs).toBe(expectedSlackMs);
});
