import { createContext, useContext } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';

import { usePreferences } from '../context/PreferencesContext';
import { darkColors, lightColors } from './colors';
import type { Colors } from './colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

const themes = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
} as const satisfies Record<string, Theme>;

const ThemeContext = createContext<Theme>(themes.light);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { themePreference } = usePreferences();
  const systemScheme = useColorScheme();
  const isDark =
    (themePreference === 'system' ? systemScheme : themePreference) === 'dark';

  return (
    <ThemeContext value={isDark ? themes.dark : themes.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns the hook that selects it. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(lightColors)),
    dark: StyleSheet.create(createStyles(darkColors)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}
