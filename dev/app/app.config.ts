// Lets this file import TypeScript.
import 'tsx/cjs';
import path from 'node:path';
import { appConfig } from '@mesura/phone/config/appConfig';
import type { ExpoConfig } from 'expo/config';

// Notifee ships its Android library in a Maven repository inside its npm package.
const notifeeDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));

export default (): ExpoConfig => ({
  ...appConfig({ extraMavenRepos: [path.join(notifeeDirectory, 'android/libs')] }),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: './assets/favicon.png' },
});
