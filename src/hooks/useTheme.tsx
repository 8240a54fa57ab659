import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors, type ThemeName } from '@/constants/colors';
import type { ColorScheme } from '@/platform/PlatformServices';

import { useServices } from './useServices';

export type ThemePreference = 'system' | ThemeName;

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
}

const THEMES: Record<ThemeName, Theme> = {
  light: { name: 'light', isDark: false, colors: THEME_COLORS.light },
  dark: { name: 'dark', isDark: true, colors: THEME_COLORS.dark },
  sepia: { name: 'sepia', isDark: false, colors: THEME_COLORS.sepia },
};

const COLOR_SCHEMES: Record<ThemePreference, ColorScheme> = {
  system: 'unspecified',
  light: 'light',
  dark: 'dark',
  sepia: 'light',
};

// The default lets the recovery screen render when the provider itself has failed.
const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({
  preference,
  children,
}: {
  preference: ThemePreference;
  children: ReactNode;
}): ReactNode {
  const { platform } = useServices();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemThemeName : preference];

  useEffect(() => {
    platform.setColorScheme(COLOR_SCHEMES[preference]);
  }, [platform, preference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      {/* The header and the artwork are dark in every theme. */}
      <StatusBar style="light" />
      {/* React Native colors Android's three-button bar only when the activity is created. */}
      <NavigationBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose style sheet is created once per theme and shared by all component instances. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<ThemeName, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme.name) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme.name, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
