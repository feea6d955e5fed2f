import type { Macro } from '@mesura/core/nutrition';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from './palette';

export type Scheme = keyof typeof palettes;

function createTheme(scheme: Scheme) {
  const colors = palettes[scheme];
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
      card: scheme === 'light' ? '0 2px 12px #15231f0d' : '0 0 0 1px #ffffff0f',
      thumb: '0 1px 4px #15231f26',
      button: '0 6px 16px #1f856138',
      sheet: '0 10px 30px #15231f33',
      bottomBar: '0 -4px 20px #15231f1a',
      centreButton: '0 5px 14px #3fa47f73',
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;
export type Tone = keyof Theme['tones'];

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
