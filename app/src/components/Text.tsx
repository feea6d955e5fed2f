import { createContext, useContext, type ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '@/styles/palette';
import { makeStyles } from '@/styles/theme';
import { fonts, typography, type FontWeight, type TextVariant } from '@/styles/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Digits of one width, for numbers that tick. */
  tabular?: boolean;
}

export const MAX_FONT_SCALE = 2;
const LIMITED_FONT_SCALE = 1.3;

const FontScaleLimit = createContext(MAX_FONT_SCALE);
const InsideText = createContext(false);
const variants = StyleSheet.create(typography);

function mapToStyles<Name extends string>(values: Record<Name, string>, property: keyof TextStyle) {
  const entries = Object.entries(values).map(([name, value]) => [name, { [property]: value }]);
  return Object.fromEntries(entries) as Record<Name, TextStyle>;
}

const weights = StyleSheet.create(mapToStyles(fonts, 'fontFamily'));
const useColorStyles = makeStyles(({ colors }) => mapToStyles(colors, 'color'));

/** Small text doubles with the system's font size; text that is already large grows less. */
const getMaxFontScale = (variant: TextVariant, limit: number) =>
  Math.min(limit, Math.max(1, 36 / typography[variant].fontSize));

/** For headers, toasts and fixed-size controls, whose text would otherwise crowd out the content. */
export function LimitedFontScale({ children }: { children: ReactNode }) {
  return <FontScaleLimit value={LIMITED_FONT_SCALE}>{children}</FontScaleLimit>;
}

export const useFontScaleLimit = () => useContext(FontScaleLimit);

/** On iOS and Android, a nested span's `lineHeight` applies to the whole line and clips it. */
export function getInlineStyle(variant: TextVariant) {
  const { lineHeight, ...inlineStyle } = typography[variant];
  return inlineStyle;
}

/** Inside another Text it inherits whatever it does not set. */
export function Text({ variant, weight, color, align, tabular, style, ...props }: TextProps) {
  const colorStyles = useColorStyles();
  const fontScaleLimit = useFontScaleLimit();
  const nested = useContext(InsideText);
  const ownVariant = variant ?? (nested ? undefined : 'body');
  const ownColor = color ?? (nested ? undefined : 'text');
  // A fixed `lineHeight` does not shrink. If pixel rounding leaves the frame shorter than it, no
  // font size fits and iOS draws the text at 4 pt.
  const hasLineHeight = !nested && !props.adjustsFontSizeToFit;
  const text = (
    <NativeText
      maxFontSizeMultiplier={ownVariant && getMaxFontScale(ownVariant, fontScaleLimit)}
      {...props}
      style={[
        ownVariant && (hasLineHeight ? variants[ownVariant] : getInlineStyle(ownVariant)),
        ownColor && colorStyles[ownColor],
        weight && weights[weight],
        align && { textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
  const mayContainText = typeof props.children === 'object';
  return mayContainText ? <InsideText value>{text}</InsideText> : text;
}
