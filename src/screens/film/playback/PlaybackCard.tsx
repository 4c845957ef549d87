import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { LibraryClip } from '@/lib/film/clips';

import { Scrubber } from './Scrubber';
import { TransportControls } from './TransportControls';

interface PlaybackCardProps {
  clips: readonly LibraryClip[];
  /** Puts the buttons beside the scrubber. */
  isWide: boolean;
}

export function PlaybackCard({ clips, isWide }: PlaybackCardProps): ReactElement {
  const isTablet = useIsTablet();
  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <Scrubber clips={clips} hasTicks={isTablet} />
      <TransportControls hasLink={clips.length > 1} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingHorizontal: 12, paddingTop: 6, paddingBottom: 10 },
  wideCard: { flexDirection: 'row-reverse', gap: 20, paddingHorizontal: 16 },
});
