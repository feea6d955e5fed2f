import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { permissionTexts } from './permissionTexts';
import { withDatabaseOutOfICloud, withoutRemotePush } from './plugins';

const APP_ID = 'app.mesura';
const WASH = { light: '#e2f3eb', dark: '#1a2c25' };
const HEALTH_CONNECT_MIN_SDK = 26;

const asset = (name: string) => path.join(__dirname, '../assets', name);
const androidPermissions = (...names: string[]) =>
  names.map((name) => `android.permission.${name}`);

/** The native set-up of the store build, which a development build shares. */
export function appConfig({
  extraMavenRepos = [],
}: { extraMavenRepos?: string[] } = {}): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Mesura',
    slug: 'mesura',
    scheme: 'mesura',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: asset('icon.png'),
    locales: { en: { ios: permissionTexts.en }, es: { ios: permissionTexts.es } },
    ios: {
      bundleIdentifier: APP_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...permissionTexts.en,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: WASH.light },
      permissions: androidPermissions(
        'health.READ_WEIGHT',
        'health.WRITE_WEIGHT',
        'health.WRITE_NUTRITION',
      ),
      // Libraries and Expo's template ask for these; the system's pickers need none of them.
      blockedPermissions: androidPermissions(
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
      ),
    },
    plugins: [
      ['@kingstinct/react-native-healthkit', { background: false, ...permissionTexts.en }],
      'expo-apple-authentication',
      'expo-background-task',
      [
        'expo-build-properties',
        { android: { minSdkVersion: HEALTH_CONNECT_MIN_SDK, extraMavenRepos } },
      ],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      'expo-iap',
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
      ['expo-notifications', { icon: asset('notification-icon.png'), color: '#1f8561' }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: asset('splash.png'),
          imageWidth: 128,
          backgroundColor: WASH.light,
          dark: { image: asset('splash.png'), backgroundColor: WASH.dark },
        },
      ],
      'react-native-health-connect',
    ],
  };
  return withoutRemotePush(withDatabaseOutOfICloud(config));
}
