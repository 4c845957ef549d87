import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { MarksHiddenState } from '@/components/marks/MarksHiddenState';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { InlineError } from '@/components/ui/InlineError';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { WatchChips } from '@/components/WatchChips';
import { useViewer } from '@/hooks/useViewer';
import { assignLeg, getWatchStatus, type Watch } from '@/lib/stopwatch/watch';
import type { ScreenProps } from '@/navigation/types';
import { selectWatch, updateWatch, useStopwatchStore } from '@/stores/stopwatchStore';
import { RADII } from '@/theme/layout';

import { LegList } from './LegList';
import { RelayHero } from './RelayHero';
import { RepsHero } from './RepsHero';
import { RepsLapPanel, RepsTilePanel } from './RepsPanels';
import { StoppedControls } from './StoppedControls';
import { StopwatchHeader } from './StopwatchHeader';
import { StopwatchLayout } from './StopwatchLayout';
import { TimingControls } from './TimingControls';
import { useWatchActions } from './useWatchActions';
import { discardWatch, openNewWatch } from './watchSelection';
import { WatchSetupSheet } from './WatchSetupSheet';

const COMPACT_WINDOW_HEIGHT = 740;

export function StopwatchScreen({ route }: ScreenProps<'Stopwatch'>): ReactElement {
  const { t } = useTranslation();
  const { canSee } = useViewer();
  const isLoaded = useStopwatchStore((state) => state.isLoaded);
  const watch = useStopwatchStore(
    ({ watches, selectedWatchId }) =>
      watches.find(({ id }) => id === selectedWatchId) ?? watches[0],
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    if (isLoaded && !watch) openNewWatch('reps');
  }, [isLoaded, watch]);

  if (!canSee('marks'))
    return (
      <ScreenLayout title={t('stopwatch.title')}>
        <MarksHiddenState />
      </ScreenLayout>
    );
  if (watch) return <WatchView watch={watch} openedEventId={route.params?.eventId} />;
  return (
    <ScreenLayout title={t('stopwatch.title')}>
      <StorageError />
      <Skeleton>
        <SkeletonBlock height={140} radius={RADII.hero} />
      </Skeleton>
    </ScreenLayout>
  );
}

function StorageError(): ReactElement {
  const { t } = useTranslation();
  const hasStorageError = useStopwatchStore((state) => state.hasStorageError);
  return <InlineError message={hasStorageError ? t('stopwatch.laps.storageFailed') : null} />;
}

function WatchView({
  watch,
  openedEventId,
}: {
  watch: Watch;
  openedEventId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const actions = useWatchActions(watch, openedEventId);
  const [openSheet, setOpenSheet] = useState<'setup' | 'discard' | null>(null);
  const hasSeveralWatches = useStopwatchStore((state) => state.watches.length > 1);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isStopped = getWatchStatus(watch) === 'stopped';
  const isRelay = watch.mode === 'relay';
  const openSetup = (): void => setOpenSheet('setup');
  const closeSheet = (): void => setOpenSheet(null);

  function confirmDiscard(): void {
    if (openSheet) discardWatch(watch);
    closeSheet();
  }

  const Hero = isRelay ? RelayHero : RepsHero;
  const laps = isRelay ? (
    <ScrollView>
      <LegList
        laps={watch.laps}
        athleteIdsByLeg={watch.athleteIdsByLeg}
        onAssign={(leg, athleteId) =>
          updateWatch(watch.id, (current) => assignLeg(current, leg, athleteId))
        }
      />
    </ScrollView>
  ) : (
    <RepsLapPanel watch={watch} />
  );
  const controls = isStopped ? (
    <StoppedControls watch={watch} actions={actions} />
  ) : (
    <TimingControls watch={watch} actions={actions} isCompact={isCompact} />
  );

  return (
    <>
      <StopwatchLayout
        header={
          <>
            <StopwatchHeader watch={watch} onOpenSetup={openSetup} />
            <StorageError />
          </>
        }
        watchChips={
          hasSeveralWatches && <WatchChips selectedWatchId={watch.id} onSelect={selectWatch} />
        }
        hero={<Hero watch={watch} isCompact={isCompact} />}
        tiles={
          !isRelay && (
            <RepsTilePanel
              watch={watch}
              isCompact={isCompact}
              onTime={actions.recordLap}
              onOpenSetup={openSetup}
            />
          )
        }
        laps={laps}
        controls={controls}
        isLapSpaceReserved={isStopped}
      />
      <WatchSetupSheet
        isOpen={openSheet === 'setup'}
        onClose={closeSheet}
        onDiscard={watch.reps.length > 0 ? () => setOpenSheet('discard') : confirmDiscard}
        watch={watch}
        eventId={watch.eventId ?? openedEventId}
      />
      <ConfirmSheet
        isOpen={openSheet === 'discard'}
        onClose={closeSheet}
        title={t('stopwatch.setup.discardTitle')}
        message={t('stopwatch.setup.discardMessage')}
        action={{
          label: t('common.discard'),
          icon: 'delete',
          hue: 'danger',
          onPress: confirmDiscard,
        }}
      />
    </>
  );
}
