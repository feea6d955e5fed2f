import { getReminder } from '@mesura/core/reminders/reminder';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createWrapper } from '../../../../../tests/support/createWrapper';
import { ReminderSheet } from './ReminderSheet';

jest.mock('@/components/TimeField', () => ({
  TimeField: ({ label, onChange }) => {
    const { Pressable } = jest.requireActual('react-native');
    return <Pressable role="button" aria-label={label} onPress={() => onChange('13:45')} />;
  },
}));

const press = (element) => act(async () => fireEvent.press(element, { nativeEvent: {} }));
const pressButton = (name) => press(screen.getByRole('button', { name }));
const toggleFirstWeekday = () => press(screen.getAllByRole('checkbox')[0]);

async function renderSheet() {
  const onClose = jest.fn();
  const reminder = getReminder('lunch', [], 'en');
  render(<ReminderSheet title="Lunch" reminder={reminder} onClose={onClose} />, {
    wrapper: await createWrapper(),
  });
  return onClose;
}

test.each([
  ['time', () => pressButton('Time')],
  ['weekdays', toggleFirstWeekday],
])('closing after an edit of the %s asks whether to discard it', async (_, editReminder) => {
  await renderSheet();
  await editReminder();
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('closing after an edit was reverted asks nothing', async () => {
  const onClose = await renderSheet();
  await toggleFirstWeekday();
  await toggleFirstWeekday();
  await pressButton('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});
