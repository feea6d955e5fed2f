import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Dimensions, Keyboard, Platform } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { createWrapper } from '../../../../tests/support/createWrapper';
import { Sheet } from '.';

const keyboardListeners = Object.fromEntries(KeyboardEvents.addListener.mock.calls);

async function renderSheet(props) {
  const onClose = jest.fn();
  render(<Sheet title="Units" onClose={onClose} {...props} />, { wrapper: await createWrapper() });
  return onClose;
}

afterEach(() => jest.clearAllMocks());

test('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderSheet();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('announces its title to screen readers', async () => {
  await renderSheet();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Units');
});

test('calls onClose on the Android back button', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await renderSheet();
  platform.restore();

  const [, handleBackPress] = addEventListener.mock.lastCall;
  act(() => void handleBackPress());
  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('with unsaved edits', () => {
  const pressButton = (name) =>
    act(async () => fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: {} }));

  test.each([
    ['Discard', 1],
    ['Keep editing', 0],
  ])('Close and then %s calls onClose %d times', async (answer, expectedCount) => {
    const onClose = await renderSheet({ isDirty: true });
    await pressButton('Close');
    await pressButton(answer);
    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  });
});

test('fits between the status bar and an open keyboard', async () => {
  await renderSheet();
  act(() => keyboardListeners.keyboardWillShow({ height: 336 }));
  // The top inset is 47, with margins of 24 above the card and 12 below it.
  expect(screen.getByLabelText('Units')).toHaveStyle({
    maxHeight: Dimensions.get('window').height - 47 - 24 - 336 - 12,
  });
});
