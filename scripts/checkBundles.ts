import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expoExport } from './expoCli';

const PHONE_DIRECTORY = path.join(__dirname, '../phone');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 8_000_000;
const APP_SOURCE = '/app/src/App.tsx';
const DEV_SOURCE = /^\/(dev|tests)\/|\/node_modules\/(@mesura\/dev-|@notifee\/|expo-dev-)/;

const formatMegabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

function checkBundle(platform: string) {
  const outputDirectory = path.join(PHONE_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(outputDirectory).find((name) => !name.endsWith('.map')) ?? '';
  const bundlePath = path.join(outputDirectory, bundleName);
  const sourceMapJson = readFileSync(`${bundlePath}.map`, 'utf8');
  const { sources } = JSON.parse(sourceMapJson) as { sources: string[] };

  // With paths in another format, DEV_SOURCE would match nothing and the check would always pass.
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`Expected ${APP_SOURCE} in the ${platform} source map`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev sources:\n${devSources.join('\n')}`);
  }

  const byteCount = statSync(bundlePath).size;
  console.log(
    `${platform}: ${formatMegabytes(byteCount)}, ${sources.length} modules, none from dev/`,
  );
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `Expected at most ${MAX_BUNDLE_BYTES} bytes in the ${platform} bundle, found ${byteCount}`,
    );
  }
}

// Hermes ships no compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
expoExport(
  PHONE_DIRECTORY,
  [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ],
  { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
);
PLATFORMS.forEach(checkBundle);
