import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expoExport } from './expoCli';

const ROOT = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const MOST_BUNDLE_BYTES = 6_000_000;
const DEV_ONLY = /^\/(dev|tests)\/|\/node_modules\/(@mesura\/dev-|@notifee\/|expo-dev-)/;

function checkBundle(platform: string) {
  const folder = path.join(ROOT, 'phone/dist/_expo/static/js', platform);
  const bundle = path.join(
    folder,
    readdirSync(folder).find((name) => !name.endsWith('.map')) ?? '',
  );
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] };

  // Paths in another form would match nothing below and pass unchecked.
  if (!sources.includes('/app/src/App.tsx'))
    throw new Error(`The ${platform} source map does not list the app.`);
  const strays = sources.filter((source) => DEV_ONLY.test(source));
  if (strays.length > 0)
    throw new Error(`The ${platform} bundle holds dev code:\n${strays.join('\n')}`);

  const { size } = statSync(bundle);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
  if (size > MOST_BUNDLE_BYTES) throw new Error(`The ${platform} bundle is over 6 MB.`);
}

// Hermes ships no compiler for Linux on Arm.
const noCompiler = process.platform === 'linux' && process.arch === 'arm64';
expoExport(
  path.join(ROOT, 'phone'),
  [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    ...(noCompiler ? ['--no-bytecode'] : []),
  ],
  { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
);
PLATFORMS.forEach(checkBundle);
