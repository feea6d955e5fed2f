import Constants from 'expo-constants';

/** For example "1.0.0 (7)". The build number identifies the source map of a stack trace. */
export function getAppVersion() {
  const { version = 'unknown', ios } = Constants.expoConfig ?? {};
  // Both platforms share one build number.
  return ios?.buildNumber ? `${version} (${ios.buildNumber})` : version;
}
