import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMembers } from '@/hooks/useMembers';
import type { Watch } from '@/lib/stopwatch/watch';
import { updateWatch, useStopwatchStore } from '@/stores/stopwatchStore';

import { AthleteTiles } from './AthleteTiles';
import { LapList } from './LapList';
import type { LapSource } from './useLapEditor';
import type { WatchActions } from './useWatchActions';

interface RepsTilePanelProps {
  watch: Watch;
  isCompact: boolean;
  onTime: WatchActions['recordLap'];
  onOpenSetup: () => void;
}

export function RepsTilePanel({
  watch,
  isCompact,
  onTime,
  onOpenSetup,
}: RepsTilePanelProps): ReactElement {
  const { t } = useTranslation();
  const athletes = useMembers().filter(({ id }) => watch.athleteIds.includes(id));
  if (athletes.length > 0)
    return <AthleteTiles watch={watch} athletes={athletes} isCompact={isCompact} onTime={onTime} />;
  return (
    <ListCard>
      <ListRow
        title={t('stopwatch.tiles.pick')}
        subtitle={t('stopwatch.tiles.pickHint')}
        leading={<IconTile icon="run" hue="sprints" />}
        onPress={onOpenSetup}
      />
    </ListCard>
  );
}

export function RepsLapPanel({ watch }: { watch: Watch }): ReactElement {
  const { t } = useTranslation();
  const hasStorageError = useStopwatchStore((state) => state.hasStorageError);
  const source: LapSource = {
    ...watch,
    updateLaps: (getNextLaps) =>
      updateWatch(watch.id, (current) => ({ ...current, laps: getNextLaps(current.laps) })),
  };
  return (
    <LapList
      source={source}
      header={
        <SectionHeader
          title={t('stopwatch.laps.title')}
          caption={hasStorageError ? undefined : t('stopwatch.laps.storedOnPhone')}
        />
      }
    />
  );
}
