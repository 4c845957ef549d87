import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TABLET_GUTTER } from '@/theme/layout';

const SUMMARY_WIDTH = 380;

interface RecordColumnsProps {
  summary: ReactNode;
  rollCall: ReactNode;
}

/** The tablet layout of an event's records and of their skeleton. */
export function RecordColumns({ summary, rollCall }: RecordColumnsProps): ReactElement {
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.summary}>{summary}</ScrollView>
      <View style={styles.rollCall}>{rollCall}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: TABLET_GUTTER },
  summary: { flexGrow: 0, flexShrink: 0, width: SUMMARY_WIDTH },
  rollCall: { flex: 1 },
});
