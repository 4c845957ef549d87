import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { BLOCK_GAP, RADII } from '@/theme/layout';
import { DURATIONS_MS } from '@/theme/motion';
import { useTheme } from '@/theme/ThemeContext';

import { ListCard } from './ListCard';

const APPEAR_DELAY_MS = 200;
const PULSE_PERIOD_MS = 1400;

/** Wraps SkeletonBlocks: invisible for a short load, then pulsing. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(0);
  useEffect(() => {
    // Reduce Motion keeps fades.
    const reduceMotion = ReduceMotion.Never;
    const fadeIn = withTiming(1, { duration: DURATIONS_MS.fade });
    const pulse = withRepeat(withTiming(0.55, { duration: PULSE_PERIOD_MS / 2 }), -1, true);
    opacity.set(withDelay(APPEAR_DELAY_MS, withSequence(fadeIn, pulse), reduceMotion));
  }, [opacity]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={[styles.skeleton, fade]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = RADII.control,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }} />;
}

/** The geometry of a ListCard of ListRows. Place it inside a Skeleton. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={36} height={36} radius={RADII.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="75%" height={10} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, gap: BLOCK_GAP, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  lines: { flex: 1, gap: 6 },
});
