import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';
import { createWrapper } from '../../../../tests/support/createWrapper';
import { Sheet } from '.';

async function renderSheet() {
  const onClose = jest.fn();
  render(<Sheet title="Units" onClose={onClose} />, { wrapper: await createWrapper() });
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
