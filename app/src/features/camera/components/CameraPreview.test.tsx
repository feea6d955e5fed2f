import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { CameraPreview } from './CameraPreview';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

test.each([
  ['ios', true, true],
  ['ios', false, false],
  ['android', true, false],
])('on %s with isCloseUp %s, zoom > 0 is %s', (platform, isCloseUp, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<CameraPreview camera={{ hasPermission: true }} isCloseUp={isCloseUp} />);
  expect(CameraView.mock.lastCall[0].zoom > 0).toBe(expected);
});
