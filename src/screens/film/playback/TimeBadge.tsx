import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaBadge } from '@/components/media/MediaBadge';
import { formatTimelineSeconds, getFrameTimeMs } from '@/lib/film/timeline';

import { usePlaybackState } from './PlaybackProvider';

/** The timestamp of the frame that a track shows, for the top right corner of its picture. */
export function TimeBadge({ trackIndex }: { trackIndex: number }): ReactElement {
  const { t } = useTranslation();
  const seconds = usePlaybackState(({ timeline }) =>
    formatTimelineSeconds(timeline, getFrameTimeMs(timeline, trackIndex)),
  );
  return <MediaBadge label={t('film.seconds', { seconds })} style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { top: 8, right: 8 } });
