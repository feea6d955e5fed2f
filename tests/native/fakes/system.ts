// A 390 × 844 phone in Madrid, set to British English, that has not been asked for health access.
import { AppState, Dimensions, View } from 'react-native';
import { createEventSource } from './eventSource';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const appStateEvents = createEventSource();
const keychain = new Map();

beforeEach(() => {
  AppState.currentState = 'active';
  keychain.clear();
});

export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  appStateEvents.emit('change', state);
}

AppState.addEventListener = appStateEvents.addListener;
Dimensions.set({ window: WINDOW, screen: WINDOW });

expo.modules.ExpoSecureStore = {
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};

jest.doMock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [
    {
      languageTag: 'en-GB',
      regionCode: 'GB',
      measurementSystem: 'uk',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
    },
  ],
  getCalendars: () => [{ timeZone: 'Europe/Madrid', uses24hourClock: true, firstWeekday: 2 }],
}));

jest.doMock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.doMock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingAuthorized: 2 },
  isHealthDataAvailable: () => true,
  authorizationStatusFor: () => 0,
}));

jest.doMock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: async () => 3,
  initialize: async () => true,
  getGrantedPermissions: async () => [],
}));
