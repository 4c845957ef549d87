import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/OfflineBanner';
import { OpenWatchesBanner } from '@/components/OpenWatchesBanner';
import { useIsTablet } from '@/hooks/useIsTablet';

/** Surrounds every tab: applies the safe area and shows the banners that top each of them. */
export function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const padding = {
    paddingTop: Math.max(insets.top, 8),
    paddingRight: insets.right,
    // The rail covers the left inset, and the tab bar the bottom one.
    paddingLeft: isTablet ? 0 : insets.left,
    paddingBottom: isTablet ? insets.bottom : 0,
  };
  return (
    <View style={[styles.frame, padding]}>
      <OfflineBanner />
      <OpenWatchesBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
