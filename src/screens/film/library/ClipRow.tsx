import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ClipRowProps {
  columnCount: number;
  renderCell: (columnIndex: number) => ReactNode;
}

/** One row of the clip grid. Its cells keep their width when the last ones are empty. */
export function ClipRow({ columnCount, renderCell }: ClipRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, marginBottom: 4 },
  cell: { flex: 1 },
});
