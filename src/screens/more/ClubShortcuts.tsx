import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { getCapacityQuery } from '@/api/renders';
import { getReportedRepliesQuery } from '@/api/timeline';
import { ListCard } from '@/components/ui/ListCard';
import { useSelectedSeason } from '@/hooks/useSelectedSeason';
import { useViewer } from '@/hooks/useViewer';
import { formatSeasonName } from '@/i18n/formatSeasonName';
import { countFreeSlots } from '@/lib/film/clips';
import { listVisibleLeaderboards } from '@/lib/leaderboards';

import { MenuRow, MenuTile } from './MenuItems';

// In a narrower window, or with a larger font, a tile would break its title inside a word.
const MIN_WIDTH_FOR_TILES = 360;

/** The club-wide screens that the viewer may see and has no tab for. */
export function ClubShortcuts({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { isStaff, canSee } = useViewer();
  const { season } = useSelectedSeason();
  const hasFilmRoom = isStaff && canSee('clips');
  const hasLeaderboards = listVisibleLeaderboards(canSee).length > 0;
  const capacity = useQuery({ ...getCapacityQuery(), enabled: hasFilmRoom }).data;
  const reports = useInfiniteQuery({ ...getReportedRepliesQuery(), enabled: isStaff }).data;
  if (!isStaff && !hasLeaderboards) return null;

  const hasTiles = isStaff && width / fontScale >= MIN_WIDTH_FOR_TILES;
  const Container = hasTiles ? View : ListCard;
  const MenuItem = hasTiles ? MenuTile : MenuRow;
  return (
    <Container style={[hasTiles && styles.tiles, style]}>
      {hasFilmRoom && (
        <MenuItem
          entryKey="filmRoom"
          subtitle={capacity && t('more.freeSlotCount', { count: countFreeSlots(capacity) })}
        />
      )}
      {isStaff && (
        <MenuItem
          entryKey="timeline"
          subtitle={reports?.length ? t('more.reportCount', { count: reports.length }) : undefined}
        />
      )}
      {hasLeaderboards && (
        <MenuItem entryKey="leaderboards" subtitle={season && formatSeasonName(season, t)} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: 8 } });
