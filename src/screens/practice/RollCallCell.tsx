import type { ReactElement } from 'react';
import { type CellRendererProps, StyleSheet, View } from 'react-native';

/**
 * Wraps each item of the list. As a row that does not stretch its child, it gives the child the same
 * constraints in every layout pass, so a tap reuses the cached layout of all other items.
 */
export function RollCallCell({
  onLayout,
  onFocusCapture,
  children,
}: CellRendererProps<unknown>): ReactElement {
  return (
    <View {...{ onLayout, onFocusCapture }} style={styles.cell}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});
