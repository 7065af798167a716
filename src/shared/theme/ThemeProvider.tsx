import { useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { darkTheme, lightTheme, type Theme } from './themes';
import { ThemeContext } from './useTheme';

interface ThemeProviderProps {
  preference: 'system' | 'light' | 'dark';
  children: ReactNode;
}

function createPaperTheme(baseTheme: MD3Theme, { isDark, colors }: Theme): MD3Theme {
  return {
    ...baseTheme,
    dark: isDark,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
      onError: colors.onDanger,
    },
  };
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  // Importing Paper's theme constants instead would bundle the whole library.
  const baseTheme = usePaperTheme();
  const paperTheme = useMemo(() => createPaperTheme(baseTheme, theme), [baseTheme, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
