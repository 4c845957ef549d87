import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { getTrackLetter, type LibraryClip } from '@/lib/film/clips';
import { clamp, type Point } from '@/lib/film/geometry';
import {
  findNearestMarker,
  getScrubberLength,
  getStripIndents,
  listMarkers,
  listTickSeconds,
} from '@/lib/film/scrubberScale';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { usePlayback, usePlaybackState } from './PlaybackProvider';
import { MARKER_ROW_HEIGHT, ScrubberTrack, TRACK_HEIGHT } from './ScrubberTrack';
import { usePausedSeconds } from './usePausedSeconds';

const MARKER_SNAP_DISTANCE = 14;
const MAX_TICK_COUNT = 10;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  clips: readonly LibraryClip[];
  hasTicks: boolean;
}

/** One strip of thumbnails per clip, shifted by the offset, under a dot for each annotation. */
export function Scrubber({ clips, hasTicks }: ScrubberProps): ReactElement {
  const { t } = useTranslation();
  const playback = usePlayback();
  const [width, setWidth] = useState(0);
  const indents = usePlaybackState(({ timeline, isLinked }) => getStripIndents(timeline, isLinked));
  const length = usePlaybackState(({ timeline, isLinked }) =>
    getScrubberLength(timeline, isLinked),
  );
  const frameRate = usePlaybackState(({ timeline }) => timeline.frameRate);
  const activeIndex = usePlaybackState((state) => state.activeIndex);
  const pausedSeconds = usePausedSeconds();
  const positionWidth = width / length;

  function seekToPoint({ x, y }: Point): void {
    const trackIndex = clamp(
      Math.floor((y - MARKER_ROW_HEIGHT) / TRACK_HEIGHT),
      0,
      clips.length - 1,
    );
    playback.seekTrack(trackIndex, Math.floor(x / positionWidth) - (indents[trackIndex] ?? 0));
  }

  function handleTap(point: Point): void {
    const markers = listMarkers(playback.store.getState().timeline, clips);
    const marker = findNearestMarker(
      markers,
      indents,
      point.x / positionWidth,
      MARKER_SNAP_DISTANCE / positionWidth,
    );
    if (marker) playback.seekTrack(marker.trackIndex, marker.position);
    else seekToPoint(point);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onStart(() => playback.setScrubbing(true))
    .onUpdate(({ x, y, translationY }) => seekToPoint({ x, y: y - translationY }))
    .onEnd(() => playback.setScrubbing(false));
  const tap = Gesture.Tap().runOnJS(true).onStart(handleTap);

  return (
    <View style={styles.row}>
      {clips.length > 1 && (
        <View aria-hidden style={styles.letters}>
          {clips.map((_, trackIndex) => (
            <Text
              key={trackIndex}
              variant="label"
              allowFontScaling={false}
              color={trackIndex === activeIndex ? 'accent' : 'textSecondary'}
              style={styles.letter}
            >
              {getTrackLetter(trackIndex)}
            </Text>
          ))}
        </View>
      )}
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          role="slider"
          aria-label={t('film.playback.position')}
          aria-valuetext={pausedSeconds && t('film.seconds', { seconds: pausedSeconds })}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            playback.stepFrame(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.tracks}
        >
          {clips.map((clip, trackIndex) => (
            <ScrubberTrack
              key={trackIndex}
              clip={clip}
              trackIndex={trackIndex}
              indent={indents[trackIndex] ?? 0}
              positionWidth={positionWidth}
            />
          ))}
          {hasTicks && (
            <View style={styles.ticks}>
              {listTickSeconds(length / frameRate, MAX_TICK_COUNT).map((seconds) => (
                <Text
                  key={seconds}
                  variant="caption"
                  color="textSecondary"
                  align="center"
                  allowFontScaling={false}
                  style={[styles.tick, { left: seconds * frameRate * positionWidth }]}
                >
                  {t('film.seconds', { seconds })}
                </Text>
              ))}
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: 12 },
  letters: { paddingTop: MARKER_ROW_HEIGHT },
  letter: { lineHeight: TRACK_HEIGHT },
  tracks: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingTop: MARKER_ROW_HEIGHT, paddingBottom: 2 },
  ticks: { height: 16, marginTop: 4 },
  tick: { position: 'absolute', width: 48, marginLeft: -24 },
});
