import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface RowWithActionsProps {
  actions: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** Puts buttons beside a ListRow that is itself a button, because buttons must not nest. */
export function RowWithActions({ actions, children, testID }: RowWithActionsProps): ReactElement {
  return (
    <View testID={testID} style={styles.row}>
      <View style={styles.main}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
});
