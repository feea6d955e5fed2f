import { act, render, screen } from '@testing-library/react-native';
import { createWrapper } from '../../../../tests/support/createWrapper';
import { hideToast, showToast } from '.';
import { ToastOutlet } from './ToastOutlet';

const advanceTime = (ms: number) => act(() => jest.advanceTimersByTime(ms));

let wrapper;

beforeEach(async () => {
  wrapper = await createWrapper();
  jest.useFakeTimers();
  hideToast();
});

afterEach(() => jest.useRealTimers());

test('limits a message to two lines', () => {
  showToast('Saved');
  render(<ToastOutlet />, { wrapper });

  expect(screen.getByText('Saved')).toHaveProp('numberOfLines', 2);
});

test.each([
  [4000, { message: 'Saved' }],
  [8000, { message: 'Saved', undo: () => undefined }],
])('hides a toast after %i ms', (durationMs, toast) => {
  showToast(toast);
  render(<ToastOutlet />, { wrapper });

  advanceTime(durationMs - 1);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  advanceTime(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('keeps the expiry time when another page mounts the outlet', () => {
  showToast('Saved');
  const { unmount } = render(<ToastOutlet />, { wrapper });
  advanceTime(3000);
  unmount();

  render(<ToastOutlet />, { wrapper });
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  advanceTime(1000);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('leaves no timer after the outlet unmounts', () => {
  showToast('Saved');
  const { unmount } = render(<ToastOutlet />, { wrapper });
  advanceTime(1000);

  unmount();
  jest.runAllTicks();

  expect(jest.getTimerCount()).toBe(0);
});
