import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface FieldPairProps {
  /** The index of the field that may take more than half of the row when its text needs it. */
  growingIndex: 0 | 1;
  style?: StyleProp<ViewStyle>;
  children: [ReactElement, ReactElement];
}

export function FieldPair({ growingIndex, style, children }: FieldPairProps): ReactElement {
  return (
    // Yoga resolves a percentage minWidth against the grandparent, so that must be as wide as the row.
    <View style={[styles.frame, style]}>
      <View style={styles.row}>
        {children.map((field, index) => (
          <View
            key={index}
            style={[styles.cell, index === growingIndex ? styles.growing : styles.fill]}
          >
            {field}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -4 },
  row: { flexDirection: 'row' },
  cell: { paddingHorizontal: 4 },
  growing: { minWidth: '50%', maxWidth: '64%' },
  fill: { flex: 1 },
});
