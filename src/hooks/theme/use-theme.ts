import { createContext, use, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, COLUMN_WIDTH, DARK, LARGE_TEXT, LIGHT, SPACE } from '@/constants/theme';

import { useTextScale } from './text-scale';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  textScale: number;
  isLargeText: boolean;
  /** The app's column, and the room inside a card. */
  width: number;
  cardWidth: number;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useDeviceTheme(): Theme {
  const isDark = useColorScheme() === 'dark';
  const scale = useTextScale();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  return useMemo(
    () => ({
      colors: isDark ? DARK : LIGHT,
      isDark,
      textScale: scale,
      isLargeText: scale >= LARGE_TEXT,
      width,
      cardWidth: width - 4 * SPACE.lg,
    }),
    [isDark, scale, width],
  );
}

export function useTheme(): Theme {
  return use(ThemeContext)!;
}

/** Makes a hook for a style sheet that is built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme)!;
  };
}
