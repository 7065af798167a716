import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';
import { useTheme } from './useTheme';

/** Returns a hook that gives the current theme's styles. `buildStyles` runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
