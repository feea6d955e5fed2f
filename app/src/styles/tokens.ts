import { Platform } from 'react-native';

export const radius = { tile: 12, inset: 14, card: 20, sheet: 28, pill: 999 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 } as const;

export const size = { touch: 44, button: 52, chip: 36, tile: 40 } as const;

/** iOS names an embedded font by its PostScript name, and Android by its file name. */
export const fonts = {
  regular: Platform.select({ ios: 'Inter-Regular', default: 'Inter_400Regular' }),
  medium: Platform.select({ ios: 'Inter-Medium', default: 'Inter_500Medium' }),
  semibold: Platform.select({ ios: 'Inter-SemiBold', default: 'Inter_600SemiBold' }),
  bold: Platform.select({ ios: 'Inter-Bold', default: 'Inter_700Bold' }),
};
export type FontWeight = keyof typeof fonts;

const textStyle = (fontSize: number, lineHeight: number, weight: FontWeight) => ({
  fontSize,
  lineHeight,
  fontFamily: fonts[weight],
  letterSpacing: fontSize * (fontSize >= 22 ? -0.03 : -0.01),
});

export const typography = {
  ruler: textStyle(64, 68, 'bold'),
  hero: textStyle(44, 48, 'bold'),
  ring: textStyle(40, 48, 'bold'),
  display: textStyle(28, 34, 'bold'),
  title: textStyle(22, 28, 'bold'),
  heading: textStyle(17, 22, 'bold'),
  body: textStyle(15, 20, 'regular'),
  secondary: textStyle(13, 18, 'regular'),
  caption: textStyle(12, 16, 'regular'),
  tag: textStyle(11, 14, 'semibold'),
};
export type TextVariant = keyof typeof typography;
