import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MarksHiddenState } from '@/components/marks/MarksHiddenState';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { InlineError } from '@/components/ui/InlineError';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useViewer } from '@/hooks/useViewer';
import { assignLeg, getWatchStatus, type Watch } from '@/lib/stopwatch/watch';
import type { ScreenProps } from '@/navigation/types';
import { updateWatch, useStopwatchStore } from '@/stores/stopwatchStore';
import { RADII } from '@/theme/layout';

import { LegList } from './LegList';
import { RelayHero } from './RelayHero';
import { RepsLapPanel, RepsTimingPanel } from './RepsPanels';
import { StoppedControls } from './StoppedControls';
import { StopwatchHeader } from './StopwatchHeader';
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
  const { width, height } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const isLandscape = width > height;
  const isRelay = watch.mode === 'relay';
  const openSetup = (): void => setOpenSheet('setup');
  const closeSheet = (): void => setOpenSheet(null);

  function confirmDiscard(): void {
    if (openSheet) discardWatch(watch);
    closeSheet();
  }

  const controls =
    getWatchStatus(watch) === 'stopped' ? (
      <StoppedControls watch={watch} actions={actions} />
    ) : (
      <TimingControls watch={watch} actions={actions} isCompact={isCompact} />
    );

  return (
    <ScreenLayout
      isScrollable={false}
      isFullWidth={isLandscape}
      footer={!(isLandscape && isCompact) && controls}
    >
      <StopwatchHeader watch={watch} onOpenSetup={openSetup} />
      <StorageError />
      <View style={[styles.panels, isLandscape && styles.sideBySide]}>
        <View style={isLandscape ? styles.fillingPanel : styles.timingPanel}>
          {isRelay ? (
            <RelayHero watch={watch} isCompact={isCompact} />
          ) : (
            <RepsTimingPanel
              watch={watch}
              isCompact={isCompact}
              onTime={actions.recordLap}
              onOpenSetup={openSetup}
            />
          )}
        </View>
        <View style={styles.fillingPanel}>
          {isRelay ? (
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
          )}
          {isLandscape && isCompact && controls}
        </View>
      </View>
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
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1, rowGap: 10, columnGap: 16 },
  sideBySide: { flexDirection: 'row' },
  timingPanel: { flexShrink: 1, gap: 10 },
  fillingPanel: { flex: 1, gap: 10 },
});
