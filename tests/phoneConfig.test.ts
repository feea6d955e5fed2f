import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { AndroidConfig } from 'expo/config-plugins';
import { expoCli, expoEnv } from '../scripts/expoCli';

const ROOT = path.join(__dirname, '..');
const API_URL = 'https://api.example.com';
const AUTOLINKING_CLI = require.resolve('expo/bin/autolinking');

async function runCli(args, apiUrl = API_URL) {
  const { stdout } = await promisify(execFile)(process.execPath, [...args, '--json'], {
    cwd: path.join(ROOT, 'phone'),
    env: { ...expoEnv(), EXPO_PUBLIC_API_URL: apiUrl },
  });
  return JSON.parse(stdout);
}

const introspectConfig = (apiUrl?) => runCli([expoCli, 'config', '--type', 'introspect'], apiUrl);

async function listLinkedPackages(platform) {
  const [expoModules, reactNativeModules] = await Promise.all([
    runCli([AUTOLINKING_CLI, 'resolve', '--platform', platform]),
    runCli([AUTOLINKING_CLI, 'react-native-config', '--platform', platform]),
  ]);
  return [
    ...expoModules.modules.map(({ packageName }) => packageName),
    ...Object.keys(reactNativeModules.dependencies),
  ];
}

/** Applies the manifest merger's rule to the npm packages. Maven dependencies are not included. */
async function listMergedPermissions(appManifest, packageNames) {
  const libraryManifests = await Promise.all(
    packageNames
      .map((name) => path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)),
  );
  const elements = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const getName = ({ $ }) => $['android:name'];
  const removedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

let config, ios, android, linkedPackages;
beforeAll(async () => {
  config = await introspectConfig();
  ({ ios, android } = config._internal.modResults);
});
beforeAll(async () => {
  linkedPackages = {
    ios: await listLinkedPackages('ios'),
    android: await listLinkedPackages('android'),
  };
});

test.each(['', 'http://api.example.com'])('rejects EXPO_PUBLIC_API_URL=%p', async (apiUrl) => {
  await expect(introspectConfig(apiUrl)).rejects.toThrow('Set EXPO_PUBLIC_API_URL');
});

test('embeds the four Inter weights', () => {
  expect(ios.infoPlist.UIAppFonts).toEqual([
    'Inter_400Regular.ttf',
    'Inter_500Medium.ttf',
    'Inter_600SemiBold.ttf',
    'Inter_700Bold.ttf',
  ]);
});

describe.each(['ios', 'android'])('autolinking on %s', (platform) => {
  test("includes the app workspace's native modules", () => {
    expect(linkedPackages[platform]).toEqual(
      expect.arrayContaining(['expo-sqlite', 'expo-camera', 'react-native-screens']),
    );
  });

  test('excludes development-only modules', () => {
    expect(linkedPackages[platform].filter((name) => /expo-dev-|notifee/.test(name))).toEqual([]);
  });
});

describe('iOS', () => {
  const listUsageKeys = (entries) =>
    Object.keys(entries)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();

  test('requests only camera, photo and health access', () => {
    expect(listUsageKeys(ios.infoPlist)).toEqual([
      'NSCameraUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("uses the app's permission texts instead of the libraries' defaults", () => {
    expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
  });

  test('has a Spanish text for every permission', () => {
    expect(listUsageKeys(config.locales.es.ios)).toEqual(listUsageKeys(ios.infoPlist));
  });

  test('has only the Sign in with Apple and HealthKit entitlements', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.healthkit': true,
    });
  });

  test('has only the processing background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  test('adopts the scene life cycle', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  test('registers no URL scheme', () => {
    expect(ios.infoPlist).not.toHaveProperty('CFBundleURLTypes');
  });

  test('declares no tracking in the privacy manifest', () => {
    expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
  });
});

describe('Android', () => {
  const getApplication = () => AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);

  test('requests only the permissions that the app uses', async () => {
    expect(await listMergedPermissions(android.manifest, linkedPackages.android)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
      'android.permission.health.READ_WEIGHT',
      'android.permission.health.WRITE_NUTRITION',
      'android.permission.health.WRITE_WEIGHT',
      'com.android.vending.BILLING',
    ]);
  });

  test('disables cloud backup', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  test("uses the app's own device transfer rules", () => {
    expect(getApplication().$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  test('registers no URL scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(android.manifest)).toEqual([]);
  });

  test("points Health Connect's privacy link at the backend's policy page", () => {
    const resource = android.strings.resources.string.find(
      ({ $ }) => $.name === 'privacy_policy_url',
    );
    expect(resource._).toBe(`${API_URL}/legal/privacy`);
  });
});

test("Metro's cache version changes with EXPO_PUBLIC_API_URL", async () => {
  const args = ['--print', "JSON.stringify(require('./metro.config').cacheVersion)", '--'];
  expect(await runCli(args, 'https://other.example.com')).not.toBe(await runCli(args));
});
