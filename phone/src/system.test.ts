import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { createPhoneSystem } from './system';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

const GERMANY = { regionCode: 'DE', decimalSeparator: ',', digitGroupingSeparator: '.' };
const MEXICO = { regionCode: 'MX', decimalSeparator: '.', digitGroupingSeparator: ',' };

function readRegion(locales, calendar = {}) {
  getLocales.mockReturnValue(locales);
  getCalendars.mockReturnValue([calendar]);
  return createPhoneSystem().readRegion();
}

test.each([
  [Weekday.SUNDAY, 7],
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
])("the system's first weekday %d is ISO weekday %d", (firstWeekday, expected) => {
  expect(readRegion([GERMANY], { firstWeekday }).firstWeekday).toBe(expected);
});

test("the clock follows the phone's 24-hour setting", () => {
  expect(readRegion([GERMANY], { uses24hourClock: false }).uses24HourClock).toBe(false);
});

test('a locale without a region is skipped', () => {
  expect(readRegion([{ ...GERMANY, regionCode: null }, MEXICO])).toMatchObject({
    code: 'MX',
    decimalSeparator: '.',
    groupSeparator: ',',
  });
});

test('Arabic separators are not used with Latin digits', () => {
  const egypt = { regionCode: 'EG', decimalSeparator: '٫', digitGroupingSeparator: '٬' };
  expect(readRegion([egypt])).toMatchObject({ decimalSeparator: '.', groupSeparator: '' });
});

test.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  [null, 'metric'],
])('the measurement system %s maps to %s units', (measurementSystem, expectedUnits) => {
  expect(readRegion([{ ...MEXICO, measurementSystem }]).unitSystem).toBe(expectedUnits);
});
