import { SAMPLE_REGIONS } from '@mesura/dev-app/src/region/sampleRegions';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createWrapper } from '../../tests/support/createWrapper';
import { phonePickers } from './pickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that the native picker received. */
async function openPicker(Picker, props, region = SAMPLE_REGIONS.GB) {
  render(<Picker accessibilityLabel="Start" language="en" scheme="light" {...props} />, {
    wrapper: await createWrapper({}, region),
  });
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  await userEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('DayPicker reports the local calendar day', async () => {
    const onChange = jest.fn();
    const options = await openPicker(phonePickers.DayPicker, { value: '2027-01-07', onChange });
    options.onValueChange({}, new Date(2027, 0, 5, 23, 30));
    expect(onChange).toHaveBeenCalledWith('2027-01-05');
  });

  test('DayPicker includes the whole of its min and max days', async () => {
    const options = await openPicker(phonePickers.DayPicker, {
      value: '2027-01-07',
      min: '2027-01-01',
      max: '2027-01-07',
    });
    expect(options).toMatchObject({
      minimumDate: new Date(2027, 0, 1),
      maximumDate: new Date(2027, 0, 7, 23, 59, 59, 999),
    });
  });

  test('TimePicker opens at the given local time', async () => {
    const { value } = await openPicker(phonePickers.TimePicker, { value: '02:30' });
    expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
  });

  test('TimePicker reports a 24-hour time', async () => {
    const onChange = jest.fn();
    const options = await openPicker(phonePickers.TimePicker, { value: '08:00', onChange });
    options.onValueChange({}, new Date(2027, 0, 7, 21, 5));
    expect(onChange).toHaveBeenCalledWith('21:05');
  });
});

test.each([
  ['en', SAMPLE_REGIONS.US, 'en_US@calendar=gregorian;fw=sun;hours=h12'],
  ['es', SAMPLE_REGIONS.DE, 'es_DE@calendar=gregorian;fw=mon;hours=h23'],
])(
  'on iOS, the locale combines the language %s with the region',
  async (language, region, locale) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const options = await openPicker(phonePickers.TimePicker, { value: '21:05', language }, region);
    expect(options.locale).toBe(locale);
  },
);

test.each([
  ['US', { is24Hour: false, firstDayOfWeek: 0 }],
  ['DE', { is24Hour: true, firstDayOfWeek: 1 }],
])('on Android, the dialog follows the region %s', async (code, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const options = await openPicker(
    phonePickers.TimePicker,
    { value: '21:05' },
    SAMPLE_REGIONS[code],
  );
  expect(options).toMatchObject(expected);
});
