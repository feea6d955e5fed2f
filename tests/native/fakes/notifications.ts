const requests = new Map();
let isGranted: boolean;

beforeEach(() => {
  requests.clear();
  isGranted = false;
});

const isDue = ({ trigger }) => (trigger?.timestamp ?? 0) <= Date.now();

/** The titles of the notifications whose trigger time has passed. */
export const listDeliveredTitles = () =>
  [...requests.values()].filter(isDue).map(({ content }) => content.title);

export const listPendingRequests = () => [...requests.values()].filter((each) => !isDue(each));

const getPermissionsAsync = async () => ({ granted: isGranted, canAskAgain: true });

// jest-expo defines Expo Go's native module, and expo-notifications refuses to load in Expo Go.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

expo.modules.ExpoNotificationPermissionsModule = {
  getPermissionsAsync,
  requestPermissionsAsync() {
    isGranted = true;
    return getPermissionsAsync();
  },
};

expo.modules.ExpoNotificationScheduler = {
  async scheduleNotificationAsync(identifier, content, trigger) {
    requests.set(identifier, { identifier, content, trigger });
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => listPendingRequests(),
  cancelScheduledNotificationAsync: async (identifier) => void requests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => requests.clear(),
};

expo.modules.ExpoNotificationChannelManager = { setNotificationChannelAsync: async () => null };

expo.modules.ExpoNotificationsEmitter = {
  getLastNotificationResponse: () => null,
  removeListeners() {},
};
