import type { Macro } from '@mesura/core/nutrition';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from './palette';

export type Scheme = keyof typeof palettes;

function createTheme(scheme: Scheme) {
  const colors = palettes[scheme];
  const isLight = scheme === 'light';
  const carbs = { text: colors.carbs, tint: colors.carbsTint, fill: colors.carbsFill };
  return {
    scheme,
    colors,
    /** `text` reads on `tint` and on a card; `fill` is for bars, rings and dots. */
    tones: {
      green: { text: colors.green, tint: colors.greenTint, fill: colors.mint },
      protein: { text: colors.protein, tint: colors.proteinTint, fill: colors.proteinFill },
      carbs,
      fat: { text: colors.fat, tint: colors.fatTint, fill: colors.fatFill },
      warning: carbs,
      danger: { text: colors.danger, tint: colors.dangerTint, fill: colors.dangerFill },
      gold: { text: colors.onGold, tint: colors.gold, fill: colors.gold },
      neutral: { text: colors.secondary, tint: colors.inset, fill: colors.outline },
    },
    /** Values for `boxShadow`. */
    shadows: {
      card: isLight ? '0 2px 12px #15231f0d' : '0 0 0 1px #ffffff0f',
      thumb: isLight ? '0 1px 4px #15231f26' : '0 0 0 1px #ffffff1f',
      button: '0 6px 16px #1f856138',
      sheet: isLight ? '0 10px 30px #15231f33' : '0 4px 24px #00000099',
      bottomBar: isLight
        ? '0 -4px 20px #15231f1a'
        : `0 -1px 0 ${colors.line}, 0 -6px 20px #00000099`,
      centreButton: '0 5px 14px #3fa47f73',
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;
export type Tone = keyof Theme['tones'];

/** The background of a tile or banner. Dark tints look brown over so large an area. */
export const getSurfaceColor = ({ colors, scheme, tones }: Theme, tone: Tone) =>
  scheme === 'dark' ? colors.inset : tones[tone].tint;

export const themes = { light: createTheme('light'), dark: createTheme('dark') };
export const macroTones = {
  proteinG: 'protein',
  carbsG: 'carbs',
  fatG: 'fat',
} as const satisfies Record<Macro, Tone>;
export const OVER_TARGET_TONE = 'danger' satisfies Tone;

export const ThemeContext = createContext(themes.light);
export const useTheme = () => useContext(ThemeContext);

/** Returns a hook that gives the styles for the current theme, built once for each scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (theme: Theme) => (built[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    return stylesFor(useTheme());
  };
}
