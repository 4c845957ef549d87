import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCapacityQuery } from '@/api/renders';
import { getReportedRepliesQuery } from '@/api/timeline';
import { ListCard } from '@/components/ui/ListCard';
import { useSelectedSeason } from '@/hooks/useSelectedSeason';
import { useViewer } from '@/hooks/useViewer';
import { formatSeasonName } from '@/i18n/formatSeasonName';
import { listVisibleLeaderboards } from '@/lib/leaderboards';

import { MenuRow, MenuTile } from './MenuItems';

/** The club-wide screens that the viewer may see and has no tab for. */
export function ClubShortcuts(): ReactElement | null {
  const { t } = useTranslation();
  const { isStaff, canSee } = useViewer();
  const { season } = useSelectedSeason();
  const seasonName = season && formatSeasonName(season, t);
  const hasLeaderboards = listVisibleLeaderboards(canSee).length > 0;

  if (isStaff) {
    return (
      <View style={styles.tiles}>
        {canSee('clips') && <FilmRoomTile />}
        <TimelineTile />
        {hasLeaderboards && <MenuTile entryKey="leaderboards" subtitle={seasonName} />}
      </View>
    );
  }
  if (!hasLeaderboards) return null;
  return (
    <ListCard>
      <MenuRow entryKey="leaderboards" subtitle={seasonName} />
    </ListCard>
  );
}

function FilmRoomTile(): ReactElement {
  const { t } = useTranslation();
  const { data: capacity } = useQuery(getCapacityQuery());
  const subtitle =
    capacity &&
    t('more.freeSlotCount', { count: Math.max(0, capacity.renderSlots - capacity.runningCount) });
  return <MenuTile entryKey="filmRoom" subtitle={subtitle} />;
}

function TimelineTile(): ReactElement {
  const { t } = useTranslation();
  const count = useInfiniteQuery(getReportedRepliesQuery()).data?.length;
  return (
    <MenuTile entryKey="timeline" subtitle={count ? t('more.reportCount', { count }) : undefined} />
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: 8 } });
