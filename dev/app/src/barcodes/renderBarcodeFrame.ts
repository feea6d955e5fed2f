/** The widths, in modules, of each digit's four alternating stripes in EAN code sets L and R. */
const DIGIT_WIDTHS = [
  '3211',
  '2221',
  '2122',
  '1411',
  '1132',
  '1231',
  '1114',
  '1312',
  '1213',
  '3112',
];
/** The code sets of digits 2–7, which encode the first digit. Set G is set L reversed. */
const CODE_SETS = [
  'LLLLLL',
  'LLGLGG',
  'LLGGLG',
  'LLGGGL',
  'LGLLGG',
  'LGGLLG',
  'LGGGLL',
  'LGLGLG',
  'LGLGGL',
  'LGGLGL',
];
const END_GUARD = [1, 1, 1];
const CENTRE_GUARD = [1, 1, 1, 1, 1];
const MODULE_COUNT = 95;
const MODULE_PX = 5;

/** Returns the widths of an EAN-13 symbol's alternating bars and spaces, starting with a bar. */
function encodeEan13(ean13: string) {
  const [firstDigit = 0, ...otherDigits] = [...ean13].map(Number);
  const digitWidths = otherDigits.map((digit, index) => {
    const widths = [...(DIGIT_WIDTHS[digit] ?? '')].map(Number);
    return CODE_SETS[firstDigit]?.[index] === 'G' ? widths.reverse() : widths;
  });
  return [
    END_GUARD,
    ...digitWidths.slice(0, 6),
    CENTRE_GUARD,
    ...digitWidths.slice(6),
    END_GUARD,
  ].flat();
}

/** Returns a 900 × 1600 SVG camera frame of a package with a UPC-A or EAN-13 `barcode`. */
export function renderBarcodeFrame(barcode: string, packageColor: string) {
  const dashes = encodeEan13(barcode.padStart(13, '0')).map((width) => width * MODULE_PX);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1600">
    <rect width="900" height="1600" fill="${packageColor}"/>
    <rect x="155" y="630" width="590" height="340" rx="24" fill="white"/>
    <path d="M212 775h${MODULE_COUNT * MODULE_PX}" stroke="black" stroke-width="210" stroke-dasharray="${dashes.join(' ')}"/>
    <text x="450" y="935" text-anchor="middle" font-family="monospace" font-size="44" letter-spacing="8">${barcode}</text>
  </svg>`;
}
