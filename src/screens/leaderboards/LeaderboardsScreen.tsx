import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import type { LeaderboardKind } from '@/api/schema';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SeasonPicker } from '@/components/SeasonPicker';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useSelectedAthlete } from '@/hooks/useSelectedAthlete';
import { useViewer } from '@/hooks/useViewer';
import { listVisibleLeaderboards } from '@/lib/leaderboards';

import { OwnRank } from './OwnRank';
import { PodiumSkeleton } from './Podium';
import { Ranking } from './Ranking';
import { useLeaderboard } from './useLeaderboard';

export function LeaderboardsScreen(): ReactElement {
  const { t } = useTranslation();
  const kinds = listVisibleLeaderboards(useViewer().canSee);
  const [defaultKind] = kinds;
  if (defaultKind) return <LeaderboardTabs kinds={kinds} defaultKind={defaultKind} />;
  return (
    <ScreenLayout title={t('leaderboards.title')}>
      <EmptyState
        icon="eyeOff"
        hue="neutral"
        title={t('leaderboards.hiddenTitle')}
        message={t('leaderboards.hiddenMessage')}
      />
    </ScreenLayout>
  );
}

interface LeaderboardTabsProps {
  kinds: LeaderboardKind[];
  defaultKind: LeaderboardKind;
}

function LeaderboardTabs({ kinds, defaultKind }: LeaderboardTabsProps): ReactElement {
  const { t } = useTranslation();
  const { kind, selectKind, seasonSelection, query } = useLeaderboard(kinds, defaultKind);
  const athlete = useSelectedAthlete();
  const refreshControl = useRefreshControl(query.refetch);
  const isDenied = getErrorCode(query.error) === 'access_denied';
  return (
    <ScreenLayout
      title={t('leaderboards.title')}
      overline={<SeasonPicker selection={seasonSelection} />}
      refreshControl={refreshControl}
      footer={
        athlete &&
        query.data &&
        !isDenied && <OwnRank athlete={athlete} kind={kind} leaderboard={query.data} />
      }
    >
      {kinds.length > 1 && (
        <SegmentedControl
          label={t('leaderboards.title')}
          options={kinds.map((value) => ({ value, label: t(`leaderboards.${value}.tab`) }))}
          value={kind}
          onChange={selectKind}
        />
      )}
      <QueryBoundary
        query={query}
        errorTitle={t('leaderboards.loadFailed')}
        skeleton={
          <>
            <PodiumSkeleton />
            <SkeletonBlock width="25%" height={18} />
            <SkeletonRows rowCount={6} />
          </>
        }
      >
        {({ topEntries }) => (
          <Ranking kind={kind} entries={topEntries} ownAthleteId={athlete?.id} />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
