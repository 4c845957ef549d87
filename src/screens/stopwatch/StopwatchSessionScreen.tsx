import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StopwatchSession } from '@/api/schema';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMember } from '@/hooks/useMembers';
import { useStopwatchSessions } from '@/hooks/useRecords';
import { useWatchLabels } from '@/hooks/useWatchLabels';
import type { ScreenProps } from '@/navigation/types';
import { deleteRow, saveRow } from '@/services/syncedData';
import { showErrorToast, showToast } from '@/stores/toastStore';
import { BLOCK_GAP } from '@/theme/layout';

import { LapList } from './LapList';
import { LegList } from './LegList';
import { RelaySummary } from './RelaySummary';
import { RepSummary } from './RepSummary';
import type { LapSource } from './useLapEditor';

export function StopwatchSessionScreen({ route }: ScreenProps<'StopwatchSession'>): ReactElement {
  const { t } = useTranslation();
  const session = useStopwatchSessions().find(({ id }) => id === route.params.sessionId);
  if (session) return <SessionView session={session} />;
  return (
    <ScreenLayout title={t('stopwatch.title')}>
      <EmptyState
        icon="timer"
        title={t('stopwatch.session.missingTitle')}
        message={t('stopwatch.session.missingMessage')}
      />
    </ScreenLayout>
  );
}

function SessionView({ session }: { session: StopwatchSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useDateFormatter();
  const { formatWorkout } = useWatchLabels();
  const coach = useMember(session.coachId);
  const timedBy = coach && t('stopwatch.session.timedBy', { name: coach.name });
  // A toast's Undo runs after later renders, and must start from the laps of that time.
  const latestSessionRef = useRef(session);
  useEffect(() => {
    latestSessionRef.current = session;
  }, [session]);

  const updateLaps: LapSource['updateLaps'] = (getNextLaps) => {
    const latestSession = latestSessionRef.current;
    saveRow('stopwatchSessions', { ...latestSession, laps: getNextLaps(latestSession.laps) }).catch(
      showErrorToast,
    );
  };

  async function deleteSession(): Promise<void> {
    navigation.goBack();
    await deleteRow('stopwatchSessions', session);
    showToast({
      message: t('stopwatch.session.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => saveRow('stopwatchSessions', session).catch(showErrorToast),
      },
    });
  }

  return (
    <ScreenLayout
      title={formatWorkout(session)}
      overline={`${formatInstant(session.startedAt, 'weekdayAndDay')} · ${formatInstant(session.startedAt, 'time')}`}
      isScrollable={session.mode === 'relay'}
      actions={
        <IconButton
          icon="deleteOutline"
          hue="danger"
          label={t('stopwatch.session.delete')}
          onPress={() => deleteSession().catch(showErrorToast)}
        />
      }
    >
      {session.mode === 'relay' ? (
        <>
          <RelaySummary laps={session.laps} />
          <LegList
            laps={session.laps}
            onAssign={(leg, athleteId) =>
              updateLaps((laps) =>
                laps.map((lap) => (lap.leg === leg ? { ...lap, athleteId } : lap)),
              )
            }
          />
          <Text variant="caption" color="textSecondary" align="center">
            {timedBy}
          </Text>
        </>
      ) : (
        <LapList
          source={{ ...session, updateLaps }}
          header={
            <View style={styles.header}>
              <RepSummary laps={session.laps} />
              <SectionHeader title={t('stopwatch.laps.title')} caption={timedBy} />
            </View>
          }
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: BLOCK_GAP } });
