import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from './colors';
import { createTones } from './tones';

function createTheme(scheme: 'light' | 'dark') {
  const colors = COLORS[scheme];
  return { scheme, colors, tones: createTones(colors, scheme === 'dark') };
}

type Theme = ReturnType<typeof createTheme>;

export const THEMES = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that yields the styles for the current theme. Each theme's are built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useTheme().scheme];
  };
}
