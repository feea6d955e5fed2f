import { palettes } from './palette';

const TEXT_BACKGROUNDS = {
  text: ['card', 'page', 'wash', 'inset', 'loggedDay'],
  secondary: ['card', 'page', 'wash', 'inset', 'greenTint', 'proteinTint', 'carbsTint', 'fatTint'],
  green: ['card', 'page', 'wash', 'raised', 'greenTint'],
  protein: ['card', 'page', 'proteinTint'],
  carbs: ['card', 'page', 'carbsTint'],
  fat: ['card', 'page', 'fatTint'],
  danger: ['card', 'page', 'wash', 'dangerTint'],
  onPrimary: ['primary'],
  onForest: ['forest', 'forestDeep'],
  onGold: ['gold'],
  white: ['membership', 'membershipDeep', 'forest', 'toast'],
  forestAccent: ['forest', 'toast'],
};
const COLOR_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** Relative luminance as defined by WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s palette', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
