import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, DARK_THEME } from '@/theme/colors';
import { ThemeContext } from '@/theme/ThemeContext';

/** Darkens a picture and centers `children` on it, in the dark theme's colors. */
export function MediaScrim({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <ThemeContext value={DARK_THEME}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 8,
    backgroundColor: applyOpacity(DARK_THEME.colors.mediaBackground, 0.8),
  },
});
