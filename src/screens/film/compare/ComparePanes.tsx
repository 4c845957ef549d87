import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaBadge } from '@/components/media/MediaBadge';
import { IconButton } from '@/components/ui/IconButton';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { getPairItem, getTrackLetter } from '@/lib/film/clips';
import type { PaneLayout } from '@/lib/film/paneLayout';
import { listVisibleAnnotations } from '@/lib/film/timeline';
import { joinDetails } from '@/lib/markFormat';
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
// A narrower pane has no room for two badges in a row.
const MIN_BADGE_ROW_WIDTH = 160;
const MIN_EVENT_TITLE_WIDTH = 340;
const TIME_BADGE_CLEARANCE = 96;

export function ComparePanes({
  comparison,
  layout,
  panes,
}: PaneLayout & { comparison: Comparison }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panes, layout === 'sideBySide' && styles.row]}>
      {panes.map((pane, trackIndex) => (
        <ComparePane key={trackIndex} comparison={comparison} trackIndex={trackIndex} pane={pane} />
      ))}
    </View>
  );
}

function ComparePane({ comparison, trackIndex, pane }: PaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
  const hasEventTitle = pane.width >= MIN_EVENT_TITLE_WIDTH;
  const name = joinDetails(
    getTrackLetter(trackIndex),
    formatInstant(clip.createdAt, 'day'),
    hasEventTitle && eventTitle,
  );
  return (
    <View testID={`pane-${getTrackLetter(trackIndex)}`} style={styles.pane}>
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
        label={name}
        style={[styles.name, hasEventTitle && { maxWidth: pane.width - TIME_BADGE_CLEARANCE }]}
      />
      <TimeBadge trackIndex={trackIndex} isAtBottom={pane.width < MIN_BADGE_ROW_WIDTH} />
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
  panes: { gap: PANE_GAP },
  row: { flexDirection: 'row' },
  pane: {
    borderRadius: RADII.control,
    backgroundColor: colors.mediaBackground,
    overflow: 'hidden',
  },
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
