import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { getPairItem, getTrackLetter } from '@/lib/film/clips';
import {
  mapToFrame,
  measureDistance,
  panAndZoom,
  type Point,
  type Size,
} from '@/lib/film/geometry';
import {
  ANNOTATION_COLORS,
  buildShapePath,
  findAnnotationAt,
  getShapeMetrics,
} from '@/lib/film/shapes';
import { listVisibleAnnotations } from '@/lib/film/timeline';
import { showErrorToast } from '@/stores/toastStore';

import type { Comparison } from './useComparison';
import { usePlayback } from '../playback/PlaybackProvider';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0,0';
const MIN_DRAG_DISTANCE = 6;
const MAX_SELECTION_DISTANCE = 16;

export interface PaneProps {
  comparison: Comparison;
  trackIndex: number;
  pane: Size;
}

/** Turns touches on one clip into drawings, a selection, or a pan and a zoom. */
export function DrawingSurface({ comparison, trackIndex, pane }: PaneProps): ReactElement {
  const { t } = useTranslation();
  const playback = usePlayback();
  const dragStart = useSharedValue<Point>({ x: 0, y: 0 });
  const draftPath = useSharedValue(EMPTY_PATH);
  const draftProps = useAnimatedProps(() => ({ d: draftPath.get() }));
  const clip = getPairItem(comparison.clips, trackIndex);
  const alignment = getPairItem(comparison.alignments, trackIndex);
  const metrics = getShapeMetrics(pane);
  const shape = comparison.tool === 'text' ? undefined : comparison.tool;

  function selectTrack(): void {
    playback.selectTrack(trackIndex);
  }

  function saveShape(start: Point, end: Point): void {
    if (!shape) return;
    selectTrack();
    comparison
      .addAnnotation({
        shape,
        points: [start, end].map((point) => mapToFrame(point, alignment, pane)),
      })
      .catch(showErrorToast)
      .finally(() => draftPath.set(EMPTY_PATH));
  }

  function handleTap(point: Point): void {
    const { timeline, activeIndex } = playback.store.getState();
    selectTrack();
    if (comparison.tool === 'text')
      return comparison.setLabelPoint(mapToFrame(point, alignment, pane));
    // The first tap on the other clip only makes it active.
    const candidates =
      activeIndex === trackIndex
        ? listVisibleAnnotations(timeline, trackIndex, clip.annotations)
        : [];
    comparison.setSelectedAnnotationId(
      findAnnotationAt(point, candidates, { alignment, pane, maxDistance: MAX_SELECTION_DISTANCE })
        ?.id,
    );
  }

  function movePicture(from: Point, to: Point, scale: number): void {
    comparison.updateAlignment(trackIndex, (current) =>
      panAndZoom(current, { from, to, scale }, pane),
    );
  }

  const draw = Gesture.Pan()
    .enabled(shape !== undefined)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y }) => dragStart.set({ x, y }))
    .onStart(() => scheduleOnRN(selectTrack))
    .onUpdate(({ x, y }) => {
      if (shape) draftPath.set(buildShapePath(shape, dragStart.get(), { x, y }, metrics));
    })
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted && measureDistance(dragStart.get(), { x, y }) >= MIN_DRAG_DISTANCE)
        scheduleOnRN(saveShape, dragStart.get(), { x, y });
      else draftPath.set(EMPTY_PATH);
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(shape ? 2 : 1)
    .averageTouches(true)
    .onChange(({ x, y, changeX, changeY }) =>
      movePicture({ x: x - changeX, y: y - changeY }, { x, y }, 1),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ focalX: x, focalY: y, scaleChange }) =>
      movePicture({ x, y }, { x, y }, scaleChange),
    );
  const tap = Gesture.Tap().runOnJS(true).onStart(handleTap);

  return (
    <GestureDetector gesture={Gesture.Race(draw, Gesture.Simultaneous(pan, pinch), tap)}>
      <View
        accessible
        role="button"
        aria-label={t('film.compare.clipLabel', {
          letter: getTrackLetter(trackIndex),
          title: clip.title,
        })}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => handleTap({ x: pane.width / 2, y: pane.height / 4 })}
        style={StyleSheet.absoluteFill}
      >
        <Svg {...pane} style={styles.draft}>
          <AnimatedPath
            animatedProps={draftProps}
            fill="none"
            stroke={ANNOTATION_COLORS[comparison.colorName]}
            strokeWidth={metrics.strokeWidth}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ draft: { pointerEvents: 'none' } });
