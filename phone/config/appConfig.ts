import path from 'node:path';
import { APP_ID } from '@mesura/core/subscription/plans';
import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { BLOCKED_PERMISSIONS, HEALTH_PERMISSIONS } from './androidPermissions';
import { withDatabaseOutOfICloud, withDiaryDeviceTransfer } from './backupPlugins';
import { withoutBackgroundFetch, withoutRemotePush } from './capabilityPlugins';
import { permissionTexts } from './permissionTexts';
import { privacyManifest } from './privacyManifest';

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const WASH = { light: '#e2f3eb', dark: '#1a2c25' };
const HEALTH_CONNECT_MIN_SDK = 26;
const FONT_FILES = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map(
  (weight) => `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
);

const asset = (name: string) => path.join(__dirname, '../assets', name);

/** The native set-up of the store build, which a development build shares. */
export function createAppConfig({
  extraMavenRepos = [],
}: { extraMavenRepos?: string[] } = {}): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Mesura',
    slug: 'mesura',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: asset('icon.png'),
    locales: { en: { ios: permissionTexts.en }, es: { ios: permissionTexts.es } },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      usesAppleSignIn: true,
      privacyManifests: privacyManifest,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...permissionTexts.en,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: WASH.light },
      permissions: HEALTH_PERMISSIONS,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      ['@kingstinct/react-native-healthkit', { background: false, ...permissionTexts.en }],
      'expo-apple-authentication',
      'expo-background-task',
      [
        'expo-build-properties',
        {
          android: { minSdkVersion: HEALTH_CONNECT_MIN_SDK, extraMavenRepos },
          // An app built with the iOS 27 SDK aborts at launch without the scene life cycle.
          ios: { enableSceneSupport: true },
        },
      ],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-font', { fonts: FONT_FILES }],
      'expo-iap',
      ['expo-image-picker', { microphonePermission: false }],
      // Android would otherwise mirror the layout when the system language is right-to-left.
      ['expo-localization', { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
      ['expo-notifications', { icon: asset('notification-icon.png'), color: '#1f8561' }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: asset('splash.png'),
          imageWidth: 128,
          backgroundColor: WASH.light,
          dark: { image: asset('splash.png'), backgroundColor: WASH.dark },
        },
      ],
    ],
  };
  const localPlugins = [
    withDatabaseOutOfICloud,
    withDiaryDeviceTransfer,
    withoutRemotePush,
    withoutBackgroundFetch,
  ];
  return localPlugins.reduce((result, applyPlugin) => applyPlugin(result), config);
}
