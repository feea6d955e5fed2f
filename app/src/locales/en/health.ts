export const health = {
  title: 'Health sync',
  deniedTitle: 'Health access is off',
  offer: 'Save your meals and weight there, and bring in weigh-ins from your scale.',
  appleHealth: {
    name: 'Apple Health',
    denied:
      'In the Health app, tap your picture, then Apps, then Mesura, and allow nutrition and weight. Then turn sync on here.',
    unavailable: "Apple Health isn't available on this device.",
  },
  healthConnect: {
    name: 'Health Connect',
    denied:
      'In Health Connect, open App permissions, then Mesura, and allow nutrition and weight. Then turn sync on here.',
    unavailable: 'Install or update Health Connect from Google Play, then try again.',
  },
  errors: {
    accessLost: 'Turned off because {{provider}} no longer allows access.',
    syncFailed: "Couldn't sync with {{provider}}. Mesura will try again.",
  },
};
