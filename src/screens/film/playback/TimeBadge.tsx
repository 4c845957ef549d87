import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaBadge } from '@/components/media/MediaBadge';
import { formatTimelineSeconds, getFrameTimeMs } from '@/lib/film/timeline';

import { usePlaybackState } from './PlaybackProvider';

interface TimeBadgeProps {
  trackIndex: number;
  isAtBottom?: boolean;
}

/** The timestamp of the frame that a track shows, in a corner of its picture. */
export function TimeBadge({ trackIndex, isAtBottom = false }: TimeBadgeProps): ReactElement {
  const { t } = useTranslation();
  const seconds = usePlaybackState(({ timeline }) =>
    formatTimelineSeconds(timeline, getFrameTimeMs(timeline, trackIndex)),
  );
  return (
    <MediaBadge
      label={t('film.seconds', { seconds })}
      style={isAtBottom ? styles.bottom : styles.top}
    />
  );
}

const styles = StyleSheet.create({ top: { top: 8, right: 8 }, bottom: { bottom: 8, left: 8 } });
