import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Annotation } from '@/api/schema';
import type { LibraryClip } from '@/lib/film/clips';
import { getAnnotationPositions, getOverlap, getTrack } from '@/lib/film/timeline';
import { applyOpacity } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { usePlaybackState } from './PlaybackProvider';
import { ThumbnailStrip } from './ThumbnailStrip';

export const MARKER_ROW_HEIGHT = 18;
export const TRACK_HEIGHT = 32;
const STRIP_HEIGHT = 28;
const MARKER_SIZE = 9;
const KNOB_SIZE = 16;
const PLAYHEAD_WIDTH = 3;

interface TrackScale {
  trackIndex: number;
  /** The width of one position, in points. */
  positionWidth: number;
}

export const ScrubberTrack = memo(function ScrubberTrack({
  clip,
  indent,
  ...scale
}: TrackScale & { clip: LibraryClip; indent: number }): ReactElement {
  const styles = useStyles();
  const { trackIndex, positionWidth } = scale;
  const length = usePlaybackState(({ timeline }) => getTrack(timeline, trackIndex).length);
  const { start, end } = usePlaybackState(({ timeline, isLinked }) =>
    isLinked ? getOverlap(timeline, trackIndex) : { start: 0, end: length },
  );
  const width = length * positionWidth;
  return (
    <View style={styles.row}>
      <View style={[styles.track, { left: indent * positionWidth, width }]}>
        <View style={styles.strip}>
          <ThumbnailStrip clip={clip} width={width} height={STRIP_HEIGHT} />
          <View style={[styles.unused, { left: 0, width: start * positionWidth }]} />
          <View style={[styles.unused, { right: 0, width: (length - end) * positionWidth }]} />
        </View>
        {clip.annotations.map((annotation) => (
          <Marker key={annotation.id} annotation={annotation} {...scale} />
        ))}
        <Playhead {...scale} />
      </View>
    </View>
  );
});

function Marker({
  annotation,
  trackIndex,
  positionWidth,
}: TrackScale & { annotation: Annotation }): ReactElement {
  const styles = useStyles();
  const position = usePlaybackState(
    ({ timeline }) => getAnnotationPositions(timeline, trackIndex, annotation.atMs).start,
  );
  const top = -trackIndex * TRACK_HEIGHT - (KNOB_SIZE + MARKER_SIZE) / 2;
  return (
    <View
      style={[
        styles.marker,
        { top, left: (position + 0.5) * positionWidth, backgroundColor: annotation.color },
      ]}
    />
  );
}

function Playhead({ trackIndex, positionWidth }: TrackScale): ReactElement {
  const styles = useStyles();
  const position = usePlaybackState(({ timeline }) => getTrack(timeline, trackIndex).position);
  return (
    <View
      style={[styles.playhead, { transform: [{ translateX: (position + 0.5) * positionWidth }] }]}
    >
      {trackIndex === 0 && <View style={styles.knob} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { height: TRACK_HEIGHT },
  track: { position: 'absolute', height: TRACK_HEIGHT, justifyContent: 'center' },
  strip: {
    height: STRIP_HEIGHT,
    borderRadius: RADII.recordBadge,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  unused: {
    position: 'absolute',
    height: STRIP_HEIGHT,
    backgroundColor: applyOpacity(colors.surface, 0.7),
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.mediaBackground,
  },
  playhead: {
    position: 'absolute',
    left: -PLAYHEAD_WIDTH / 2,
    width: PLAYHEAD_WIDTH,
    height: TRACK_HEIGHT,
    backgroundColor: colors.text,
  },
  knob: {
    position: 'absolute',
    top: -KNOB_SIZE,
    left: (PLAYHEAD_WIDTH - KNOB_SIZE) / 2,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: RADII.pill,
    borderWidth: PLAYHEAD_WIDTH,
    borderColor: colors.text,
  },
}));
