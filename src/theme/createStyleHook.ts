import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './colors';
import { useTheme } from './ThemeContext';

/** Returns a hook that gives the style sheet of the current theme. Each sheet is built once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  let darkStyles: Styles | undefined;
  let lightStyles: Styles | undefined;
  function getStyles(isDark: boolean): Styles {
    return isDark
      ? (darkStyles ??= StyleSheet.create(createStyles(DARK_THEME)))
      : (lightStyles ??= StyleSheet.create(createStyles(LIGHT_THEME)));
  }
  return function useStyles() {
    return getStyles(useTheme().isDark);
  };
}
