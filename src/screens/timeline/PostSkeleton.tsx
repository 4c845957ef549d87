import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { RADII } from '@/theme/layout';

export function PostSkeleton({ hasMedia = false }: { hasMedia?: boolean }): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <SkeletonBlock width={36} height={36} radius={RADII.pill} />
        <View style={styles.lines}>
          <SkeletonBlock width="45%" height={14} />
          <SkeletonBlock width="35%" height={10} />
        </View>
      </View>
      <SkeletonBlock width="90%" height={14} />
      {hasMedia && <SkeletonBlock height={184} />}
      <SkeletonBlock width={180} height={36} radius={RADII.pill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  lines: { flex: 1, gap: 6 },
});
