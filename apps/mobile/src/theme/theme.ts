import {
  darkColors,
  LARGEST_TEXT_SCALE,
  lightColors,
  textStyles,
  type Colors,
  type TextVariant,
} from '@betimes/theme';
import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  textScale: number;
  /** Whether text is too large for layouts that set it side by side. */
  isTextLarge: boolean;
  /** The text styles at the owner's text size. */
  text: Record<TextVariant, TextStyle>;
}

export function createTheme(scheme: Theme['scheme'], phoneTextScale: number): Theme {
  const textScale = Math.min(phoneTextScale, LARGEST_TEXT_SCALE);
  const scaled = Object.entries(textStyles).map(([variant, style]) => [
    variant,
    {
      ...style,
      fontSize: style.fontSize * textScale,
      lineHeight: Math.round(style.lineHeight * textScale),
    },
  ]);
  return {
    scheme,
    colors: scheme === 'dark' ? darkColors : lightColors,
    textScale,
    isTextLarge: textScale > 1.15,
    text: StyleSheet.create(Object.fromEntries(scaled) as Theme['text']),
  };
}

export const ThemeContext = createContext(createTheme('light', 1));

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook for a style sheet, which is built once for each theme. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let sheet = sheets.get(theme);
    if (!sheet) sheets.set(theme, (sheet = StyleSheet.create(build(theme))));
    return sheet;
  };
}
