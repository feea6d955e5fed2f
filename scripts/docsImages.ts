import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../build/screenshots');
const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/images');
const SCREEN = { width: 390, height: 844, cornerRadius: 28 };
const GAP = 24;

const IMAGE_SPECS = [
  { scheme: 'light', screenNames: ['today', 'review', 'fasting', 'paywall'], language: 'en' },
  { scheme: 'dark', screenNames: ['today', 'progress', 'coach', 'ideas'], language: 'es' },
];

function createRoundedRectangle(attributes: string) {
  const size = `width="${SCREEN.width}" height="${SCREEN.height}"`;
  return Buffer.from(
    `<svg ${size}><rect ${size} rx="${SCREEN.cornerRadius}" ${attributes}/></svg>`,
  );
}

const roundCorners = (screenshotPath: string) =>
  sharp(screenshotPath)
    .composite([
      { input: createRoundedRectangle('fill="none" stroke="#80808066" stroke-width="2"') },
      { input: createRoundedRectangle('fill="black"'), blend: 'dest-in' },
    ])
    .png()
    .toBuffer();

async function composeImage({ scheme, screenNames, language }: (typeof IMAGE_SPECS)[number]) {
  const variantDirectory = path.join(SCREENSHOT_DIRECTORY, `${language}-${scheme}-${SCREEN.width}`);
  const overlays = await Promise.all(
    screenNames.map(async (name, index) => ({
      input: await roundCorners(path.join(variantDirectory, `sample-${name}.png`)),
      left: index * (SCREEN.width + GAP),
      top: 0,
    })),
  );
  const width = screenNames.length * (SCREEN.width + GAP) - GAP;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height: SCREEN.height, channels: 4, background: '#00000000' } })
    .composite(overlays)
    .webp({ quality: 92, smartSubsample: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${scheme}.webp`));
}

void Promise.all(IMAGE_SPECS.map(composeImage));
