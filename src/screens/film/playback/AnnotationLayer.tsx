import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Annotation, ClipAlignment } from '@/api/schema';
import { Text } from '@/components/ui/Text';
import { isInPane, type Size } from '@/lib/film/geometry';
import {
  buildShapePath,
  getEndpoints,
  getShapeMetrics,
  LABEL_TEXT_COLOR,
  placeLabel,
} from '@/lib/film/shapes';
import { listVisibleAnnotations } from '@/lib/film/timeline';

import { usePlaybackState } from './PlaybackProvider';

// Wider than any label, so that a label is measured on one line.
const MEASURING_WIDTH = 4000;
const UNSELECTED_OPACITY = 0.3;

interface AnnotationLayerProps {
  annotations: readonly Annotation[];
  trackIndex: number;
  alignment: ClipAlignment;
  pane: Size;
  /** The other annotations are dimmed while this one is visible. */
  selectedId?: string;
}

/** Draws the annotations that are visible at the track's position, as the server renders them. */
export function AnnotationLayer({
  annotations,
  trackIndex,
  selectedId,
  ...paneProps
}: AnnotationLayerProps): ReactElement {
  const visibleAnnotations = usePlaybackState(({ timeline }) =>
    listVisibleAnnotations(timeline, trackIndex, annotations),
  );
  const hasSelection = visibleAnnotations.some(({ id }) => id === selectedId);
  return (
    <>
      {visibleAnnotations.map((annotation) => (
        <View
          key={annotation.id}
          testID={`annotation-${annotation.shape}`}
          style={[
            StyleSheet.absoluteFill,
            styles.layer,
            hasSelection && annotation.id !== selectedId && styles.unselected,
          ]}
        >
          {annotation.shape === 'text' ? (
            <Label annotation={annotation} {...paneProps} />
          ) : (
            <Shape annotation={annotation} {...paneProps} />
          )}
        </View>
      ))}
    </>
  );
}

interface ShapeProps extends Pick<AnnotationLayerProps, 'alignment' | 'pane'> {
  annotation: Annotation;
}

function Shape({ annotation, alignment, pane }: ShapeProps): ReactElement {
  const metrics = getShapeMetrics(pane);
  const [start, end] = getEndpoints(annotation, alignment, pane);
  return (
    <Svg {...pane}>
      <Path
        d={buildShapePath(annotation.shape, start, end, metrics)}
        fill="none"
        stroke={annotation.color}
        strokeWidth={metrics.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}

function Label({ annotation, alignment, pane }: ShapeProps): ReactElement | null {
  const [width, setWidth] = useState(0);
  const { fontSize, labelHeight, labelPadding, labelRadius } = getShapeMetrics(pane);
  const [anchor] = getEndpoints(annotation, alignment, pane);
  if (!isInPane(anchor, pane)) return null;

  const { center, scale } = placeLabel(anchor, { width, height: labelHeight }, pane);
  const labelStyle = {
    opacity: width > 0 ? 1 : 0,
    paddingHorizontal: labelPadding,
    borderRadius: labelRadius,
    backgroundColor: annotation.color,
    transform: [
      { translateX: center.x - width / 2 },
      { translateY: center.y - labelHeight / 2 },
      { scale },
    ],
  };
  return (
    <View style={styles.measuringRow}>
      <View style={labelStyle} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Text
          variant="label"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: labelHeight, color: LABEL_TEXT_COLOR }}
        >
          {annotation.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  unselected: { opacity: UNSELECTED_OPACITY },
  measuringRow: { width: MEASURING_WIDTH, flexDirection: 'row' },
});
