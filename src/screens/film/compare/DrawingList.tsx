import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getTrackLetter } from '@/lib/film/clips';
import { listMarkers, type Marker } from '@/lib/film/scrubberScale';
import { formatTimelineSeconds } from '@/lib/film/timeline';

import { SHAPE_ICONS } from './shapeIcons';
import type { Comparison } from './useComparison';
import type { LinkedPlayback } from '../playback/LinkedPlayback';
import { RowWithActions } from '../RowWithActions';

interface DrawingListProps {
  comparison: Comparison;
  /** A sheet renders this list outside the PlaybackProvider. */
  playback: LinkedPlayback;
  onSeek?: () => void;
}

/** Lists the annotations of both clips, to go to one or delete it. */
export function DrawingList({ comparison, playback, onSeek }: DrawingListProps): ReactElement {
  const { t } = useTranslation();
  // A marker depends on the frame rates, which a player corrects, and not on the position.
  useStore(playback.store, (state) => state.timeline.tracks.map((track) => track.frameRate).join());
  const { timeline } = playback.store.getState();
  const markers = listMarkers(timeline, comparison.clips);

  function renderRow({ annotation, trackIndex, position }: Marker): ReactElement {
    const name = annotation.text ?? t(`film.shapes.${annotation.shape}`);
    return (
      <RowWithActions
        key={annotation.id}
        actions={
          <IconButton
            icon="deleteOutline"
            hue="danger"
            isPlain
            label={t('film.drawings.delete', { name })}
            onPress={() => comparison.deleteAnnotation(trackIndex, annotation)}
          />
        }
      >
        <ListRow
          title={name}
          subtitle={t('film.drawings.position', {
            letter: getTrackLetter(trackIndex),
            seconds: formatTimelineSeconds(timeline, annotation.atMs),
          })}
          leading={<IconTile icon={SHAPE_ICONS[annotation.shape]} hue="relays" />}
          hasChevron={false}
          onPress={() => {
            playback.seekTrack(trackIndex, position);
            onSeek?.();
          }}
        />
      </RowWithActions>
    );
  }

  if (markers.length === 0) return <Text color="textSecondary">{t('film.drawings.empty')}</Text>;
  return <ListCard>{markers.map(renderRow)}</ListCard>;
}
