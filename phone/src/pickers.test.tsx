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
async function openPicker(Picker, props) {
  render(<Picker accessibilityLabel="Start" language="en" scheme="light" {...props} />, {
    wrapper: await createWrapper(),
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
