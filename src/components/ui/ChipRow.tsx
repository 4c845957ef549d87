import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PHONE_GUTTER } from '@/theme/layout';

/** A row of chips that scrolls sideways, under the screen's gutters. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PHONE_GUTTER },
  content: { gap: 8, paddingHorizontal: PHONE_GUTTER },
});
