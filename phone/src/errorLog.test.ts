import { createPhoneErrorLog, recordUncaughtErrors } from './errorLog';

const listStoredSources = () =>
  createPhoneErrorLog()
    .read()
    .map(({ source }) => source);

function installHandlers(handleByDefault = jest.fn()) {
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  ErrorUtils.setGlobalHandler(handleByDefault);
  const errorLog = createPhoneErrorLog();
  errorLog.clear();
  recordUncaughtErrors(errorLog);
}

test("a fatal error is on disk before React Native's handler ends the app", () => {
  const handleByDefault = jest.fn(listStoredSources);
  installHandlers(handleByDefault);
  ErrorUtils.reportFatalError(new TypeError('Failed'));
  expect(handleByDefault).toHaveReturnedWith(['crash.fatal']);
});

test('an unhandled rejection is stored', () => {
  installHandlers();
  const [{ onUnhandled }] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(0, new TypeError('Failed'));
  expect(listStoredSources()).toEqual(['crash.unhandledRejection']);
});
