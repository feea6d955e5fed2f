// Lets this file import TypeScript.
import 'tsx/cjs';
import path from 'node:path';
import { createAppConfig } from '@mesura/phone/config/appConfig';
import type { ExpoConfig } from 'expo/config';

// Notifee ships its Android library in a Maven repository inside its npm package.
const notifeeDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));

export default (): ExpoConfig => {
  const config = createAppConfig({
    extraMavenRepos: [path.join(notifeeDirectory, 'android/libs')],
  });
  return {
    ...config,
    scheme: 'mesura',
    platforms: ['ios', 'android', 'web'],
    web: { favicon: './assets/favicon.png' },
    // A development build has no fixed backend URL for withPrivacyPolicyActivity.
    plugins: [...(config.plugins ?? []), 'react-native-health-connect'],
  };
};
