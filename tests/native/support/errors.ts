import { format } from 'node:util';
import { LogBox } from 'react-native';
import { createPhoneErrorLog } from '../../../phone/src/errorLog';

export const errorLog = createPhoneErrorLog();
const consoleError = jest.spyOn(console, 'error').mockImplementation();

// jest-expo's LogBox mock does not apply the filters that the app registers.
const ignoreLogs = jest.spyOn(LogBox, 'ignoreLogs');
const printWarning = console.warn;
console.warn = (...args) => {
  const message = format(...args);
  if (!ignoreLogs.mock.calls.flat(2).some((pattern) => message.includes(pattern)))
    printWarning(message);
};

beforeEach(() => {
  errorLog.clear();
  consoleError.mockClear();
});

/** Throws if React has reported an error or the app has logged one. */
export function assertNoErrors() {
  const messages = [
    ...consoleError.mock.calls.map((args) => format(...args)),
    ...errorLog.read().map(({ source, description }) => `${source}: ${description}`),
  ];
  if (messages.length > 0) throw new Error(`The app reported errors:\n${messages.join('\n')}`);
}
