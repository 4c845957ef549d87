import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';
import { useViewer } from '@/hooks/useViewer';
import { selectWatch, useStopwatchStore } from '@/stores/stopwatchStore';
import { PHONE_GUTTER, TABLET_GUTTER } from '@/theme/layout';

import { WatchChips } from './WatchChips';

/** Keeps every watch that has been started and not saved one tap away. */
export function OpenWatchesBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { isStaff, canSee } = useViewer();
  const hasStartedWatch = useStopwatchStore((state) =>
    state.watches.some((watch) => watch.reps.length > 0),
  );
  if (!isStaff || !canSee('marks') || !hasStartedWatch) return null;

  function openWatch(watchId: string): void {
    selectWatch(watchId);
    navigation.navigate('Stopwatch');
  }

  return (
    <View style={[styles.banner, { paddingHorizontal: isTablet ? TABLET_GUTTER : PHONE_GUTTER }]}>
      <WatchChips onSelect={openWatch} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: 8 } });
