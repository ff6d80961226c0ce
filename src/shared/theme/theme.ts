import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Language } from '../../domain/language';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { createTypography, type Typography } from './typography';

export type ColorScheme = 'dark' | 'light';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  typography: Typography;
}

export function createTheme(
  colorScheme: ColorScheme,
  language: Language,
): Theme {
  return {
    colorScheme,
    colors: colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
    typography: createTypography(language),
  };
}

export const ThemeContext = createContext(createTheme('dark', 'en'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
