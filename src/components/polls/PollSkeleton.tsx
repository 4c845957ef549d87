import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HeroCard } from '../ui/HeroCard';
import { SkeletonBlock } from '../ui/Skeleton';

/** The geometry of a message or a poll, with a block of each of `rowHeights` under the text. */
export function PollSkeleton({ rowHeights = [] }: { rowHeights?: number[] }): ReactElement {
  return (
    <HeroCard hue="neutral" contentStyle={styles.content}>
      <SkeletonBlock width="35%" height={12} />
      <SkeletonBlock width="90%" height={16} />
      <SkeletonBlock width="65%" height={16} />
      {rowHeights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ content: { gap: 10 } });
