import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaBadge } from '@/components/media/MediaBadge';
import { MediaImage } from '@/components/media/MediaImage';
import { IconButton } from '@/components/ui/IconButton';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { getPairItem, getTrackLetter } from '@/lib/film/clips';
import type { PaneLayout } from '@/lib/film/paneLayout';
import { listVisibleAnnotations } from '@/lib/film/timeline';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { DrawingSurface, type PaneProps } from './DrawingSurface';
import type { Comparison } from './useComparison';
import { AnnotationLayer } from '../playback/AnnotationLayer';
import { ClipVideo } from '../playback/ClipVideo';
import { usePlaybackState } from '../playback/PlaybackProvider';
import { TimeBadge } from '../playback/TimeBadge';
import { useClipEventTitle } from '../useClipEventTitle';

export const PANE_GAP = 6;
// A narrower cell has no room for two badges in a row.
const MIN_BADGE_ROW_WIDTH = 160;
const MIN_EVENT_TITLE_WIDTH = 340;
const TIME_BADGE_CLEARANCE = 96;
const BACKDROP_BLUR_RADIUS = 24;

export function ComparePanes({
  comparison,
  layout,
  panes,
}: PaneLayout & { comparison: Comparison }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stage}>
      <View style={[styles.panes, layout === 'sideBySide' && styles.row]}>
        {panes.map((pane, trackIndex) => (
          <ComparePane
            key={trackIndex}
            comparison={comparison}
            trackIndex={trackIndex}
            pane={pane}
          />
        ))}
      </View>
    </View>
  );
}

function ComparePane({ comparison, trackIndex, pane }: PaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [cellWidth, setCellWidth] = useState(pane.width);
  const { formatInstant } = useDateFormatter();
  const clip = getPairItem(comparison.clips, trackIndex);
  const paneProps = { trackIndex, pane, alignment: getPairItem(comparison.alignments, trackIndex) };
  const isActive = usePlaybackState((state) => state.activeIndex === trackIndex);
  const selectedAnnotation = usePlaybackState(({ timeline }) =>
    listVisibleAnnotations(timeline, trackIndex, clip.annotations).find(
      ({ id }) => id === comparison.selectedAnnotationId,
    ),
  );
  const eventTitle = useClipEventTitle(clip);
  const hasEventTitle = cellWidth >= MIN_EVENT_TITLE_WIDTH;
  const nameParts = [
    getTrackLetter(trackIndex),
    formatInstant(clip.createdAt, 'day'),
    hasEventTitle && eventTitle,
  ];
  return (
    <View
      testID={`pane-${getTrackLetter(trackIndex)}`}
      onLayout={(event) => setCellWidth(event.nativeEvent.layout.width)}
      style={styles.cell}
    >
      {clip.media.state === 'ready' && (
        <MediaImage
          storageKey={clip.media.storageKey}
          contentFit="fill"
          blurRadius={BACKDROP_BLUR_RADIUS}
          hasErrorIcon={false}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      )}
      <ClipVideo clip={clip} {...paneProps}>
        <AnnotationLayer
          annotations={clip.annotations}
          selectedId={selectedAnnotation?.id}
          {...paneProps}
        />
        <DrawingSurface comparison={comparison} trackIndex={trackIndex} pane={pane} />
      </ClipVideo>
      <View style={[StyleSheet.absoluteFill, styles.outline, isActive && styles.activeOutline]} />
      <MediaBadge
        label={nameParts.filter(Boolean).join(' · ')}
        style={[styles.name, hasEventTitle && { maxWidth: cellWidth - TIME_BADGE_CLEARANCE }]}
      />
      <TimeBadge trackIndex={trackIndex} isAtBottom={cellWidth < MIN_BADGE_ROW_WIDTH} />
      {selectedAnnotation && (
        <IconButton
          icon="delete"
          hue="danger"
          label={t('film.drawings.deleteSelected')}
          onPress={() => comparison.deleteAnnotation(trackIndex, selectedAnnotation)}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stage: { flex: 1, justifyContent: 'center' },
  panes: { gap: PANE_GAP },
  row: { flexDirection: 'row' },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.mediaBackground,
    overflow: 'hidden',
  },
  // It fills the cell beside the picture, and is dimmed because a render leaves it out.
  backdrop: { marginHorizontal: -2 * BACKDROP_BLUR_RADIUS, opacity: 0.8 },
  outline: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  activeOutline: { borderWidth: 3, borderColor: colors.accent },
  name: { top: 8, left: 8 },
  deleteButton: { position: 'absolute', right: 8, bottom: 8 },
}));
