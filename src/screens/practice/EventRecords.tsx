import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Event } from '@/api/schema';
import { StopwatchSessionList } from '@/components/StopwatchSessionList';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useViewer } from '@/hooks/useViewer';
import { RADII, TABLET_GUTTER } from '@/theme/layout';

import { EventHero } from './EventHero';
import { NotesPreview } from './NotesPreview';
import { RollCallList } from './RollCallList';

// Below this window height, the full summary would leave room for fewer than three athletes.
const FULL_SUMMARY_MIN_HEIGHT = 760;

interface EventRecordsProps {
  event: Event;
  onOpenPicker?: () => void;
}

/** The summary, notes, stopwatch sessions and roll call of one event. */
export function EventRecords({ event, onOpenPicker }: EventRecordsProps): ReactElement {
  const { canSee } = useViewer();
  const isTablet = useIsTablet();
  const isCompact = useWindowDimensions().height < FULL_SUMMARY_MIN_HEIGHT && !isTablet;
  const summary = (
    <View style={styles.summary}>
      <EventHero event={event} isCompact={isCompact} onOpenPicker={onOpenPicker} />
      {!isCompact && <NotesPreview eventId={event.id} />}
      {canSee('marks') && <StopwatchSessionList eventId={event.id} />}
    </View>
  );
  if (!canSee('attendance')) return <ScrollView>{summary}</ScrollView>;
  if (!isTablet) return <RollCallList event={event} header={summary} />;
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.summaryColumn}>{summary}</ScrollView>
      <RollCallList event={event} />
    </View>
  );
}

export function EventRecordsSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={156} radius={RADII.hero} />
      <SkeletonBlock height={48} />
      <SkeletonBlock width="30%" height={24} />
      <SkeletonBlock height={36} radius={RADII.pill} />
      <SkeletonRows rowCount={6} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, paddingTop: 4 },
  columns: { flex: 1, flexDirection: 'row', gap: TABLET_GUTTER },
  summaryColumn: { flexGrow: 0, width: '42%' },
});
