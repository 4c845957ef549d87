import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Event } from '@/api/schema';
import { StopwatchSessionList } from '@/components/StopwatchSessionList';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useViewer } from '@/hooks/useViewer';

import { EventHero } from './EventHero';
import { NotesPreview } from './NotesPreview';
import { PracticeActions } from './PracticeActions';
import { RecordColumns } from './RecordColumns';
import { RollCallList } from './RollCallList';

// Below this window height, the full summary would leave room for fewer than three athletes.
const FULL_SUMMARY_MIN_HEIGHT = 760;

interface EventRecordsProps {
  event: Event;
  onOpenPicker?: () => void;
}

/** The summary, notes, stopwatch sessions and roll call of one event, and on a tablet its actions. */
export function EventRecords({ event, onOpenPicker }: EventRecordsProps): ReactElement {
  const { canSee } = useViewer();
  const isTablet = useIsTablet();
  const isCompact = useWindowDimensions().height < FULL_SUMMARY_MIN_HEIGHT && !isTablet;
  const summary = (
    <View style={styles.summary}>
      <EventHero event={event} isCompact={isCompact} onOpenPicker={onOpenPicker} />
      {isTablet && <PracticeActions eventId={event.id} />}
      {!isCompact && <NotesPreview eventId={event.id} />}
      {canSee('marks') && <StopwatchSessionList eventId={event.id} />}
    </View>
  );
  if (!canSee('attendance')) return <ScrollView>{summary}</ScrollView>;
  if (!isTablet) return <RollCallList event={event} header={summary} />;
  return <RecordColumns summary={summary} rollCall={<RollCallList event={event} />} />;
}

const styles = StyleSheet.create({ summary: { gap: 8, paddingTop: 4 } });
