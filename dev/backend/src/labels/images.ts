import sharp from 'sharp';
import { sampleLabels, type SampleLabel } from './labels';

/** The change per colour channel (0–255) that video and JPEG encoding stay under. */
const MAX_CHANNEL_DIFFERENCE = 12;
const FIRST_ROW_Y = 730;
const ROW_HEIGHT = 72;

/** Returns a 900 × 1600 SVG camera frame with the label inside the viewfinder. */
export function renderLabelFrame({ packageRgb, values }: SampleLabel) {
  const rows = [
    { name: 'Serving size', value: values.servingG, unit: 'g' },
    { name: 'Calories', value: values.kcal, unit: 'kcal' },
    { name: 'Energy', value: values.kilojoules, unit: 'kJ' },
    { name: 'Fat', value: values.fatG, unit: 'g' },
    { name: 'Carbohydrate', value: values.carbsG, unit: 'g' },
    { name: 'Protein', value: values.proteinG, unit: 'g' },
  ]
    .filter(({ value }) => value !== null)
    .map(
      ({ name, value, unit }, index) => `
        <g transform="translate(200 ${FIRST_ROW_Y + index * ROW_HEIGHT})">
          <rect y="-48" width="500" height="2"/>
          <text>${name}</text>
          <text x="500" text-anchor="end" font-weight="bold">${value} ${unit}</text>
        </g>`,
    );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1600" font-family="sans-serif" font-size="36">
    <rect width="900" height="1600" fill="rgb(${packageRgb.join()})"/>
    <rect x="165" y="495" width="570" height="570" rx="24" fill="white"/>
    <text x="200" y="580" font-size="54" font-weight="bold">${values.name}</text>
    <text x="200" y="640">Nutrition per ${values.basis === 'per100' ? '100 g' : 'serving'}</text>
    <rect x="200" y="672" width="500" height="12"/>
    ${rows.join('')}
  </svg>`;
}

/** Returns the sample label whose package colour matches the top-left pixel of `photo`. */
export async function identifyLabel(photo: Buffer) {
  const pixel = await sharp(photo)
    .extract({ left: 0, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return sampleLabels.find(({ packageRgb }) =>
    packageRgb.every(
      (value, channel) => Math.abs(value - pixel.readUInt8(channel)) <= MAX_CHANNEL_DIFFERENCE,
    ),
  );
}
