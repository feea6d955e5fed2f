import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const LOGO_PATH = 'app/src/assets/logo.svg';
const TRANSPARENT = '#00000000';

interface IconSpec {
  outputPath: string;
  canvasSize: number;
  logoSize: number;
  /** An opaque colour; the output then has no alpha channel, as the App Store requires. */
  background?: string;
  /** Android uses only the alpha channel of a notification icon. */
  monochrome?: boolean;
}

const ICON_SPECS: IconSpec[] = [
  { outputPath: 'phone/assets/icon.png', canvasSize: 1024, logoSize: 780, background: '#e2f3eb' },
  // Android launchers may mask everything outside the central 66/108 of an adaptive icon.
  { outputPath: 'phone/assets/adaptive-icon.png', canvasSize: 1024, logoSize: 540 },
  { outputPath: 'phone/assets/splash.png', canvasSize: 1024, logoSize: 1024 },
  {
    outputPath: 'phone/assets/notification-icon.png',
    canvasSize: 96,
    logoSize: 88,
    monochrome: true,
  },
  { outputPath: 'dev/app/assets/favicon.png', canvasSize: 96, logoSize: 96 },
];

/** Removes the logo's white disc and paints every remaining shape white. */
function convertToMonochrome(svg: string) {
  return svg.replace('fill="#fff"', 'fill="none"').replace(/#[0-9a-f]{6}/g, '#fff');
}

async function writeIcon(
  logoSvg: string,
  { outputPath, canvasSize, logoSize, background, monochrome }: IconSpec,
) {
  const margin = (canvasSize - logoSize) / 2;
  const image = sharp(Buffer.from(monochrome ? convertToMonochrome(logoSvg) : logoSvg))
    .resize(logoSize)
    .flatten(background ? { background } : false)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: background ?? TRANSPARENT,
    });
  const absolutePath = path.join(ROOT_DIRECTORY, outputPath);
  await mkdir(path.dirname(absolutePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(absolutePath);
  console.log(`Wrote ${outputPath}`);
}

async function writeIcons() {
  const logoSvg = await readFile(path.join(ROOT_DIRECTORY, LOGO_PATH), 'utf8');
  for (const spec of ICON_SPECS) await writeIcon(logoSvg, spec);
}

void writeIcons();
