import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/api/schema';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useEventAttendance, useEventMarks } from '@/hooks/useRecords';
import { useViewer } from '@/hooks/useViewer';

/** The staff's entry points to the records of `event`. */
export function EventRecordLinks({ event }: { event: Event }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canSee } = useViewer();
  const eventId = event.id;
  const attendeeCount = useEventAttendance(eventId).filter(
    ({ status }) => status !== 'absent',
  ).length;
  const markCount = useEventMarks(eventId).length;
  if (!canSee('attendance') && !canSee('marks')) return null;
  return (
    <Section title={t('schedule.records.title')}>
      <ListCard>
        {canSee('attendance') && (
          <ListRow
            title={t('schedule.records.rollCall')}
            subtitle={t('schedule.records.attendeeCount', { count: attendeeCount })}
            leading={<IconTile icon="checkAll" hue="distance" />}
            onPress={() => navigation.navigate('RollCall', { eventId })}
          />
        )}
        {canSee('marks') && (
          <ListRow
            title={t('schedule.records.enterMarks')}
            subtitle={t('schedule.records.markCount', { count: markCount })}
            leading={<IconTile icon="ruler" hue="sprints" />}
            onPress={() => navigation.navigate('MarkEntry', { eventId })}
          />
        )}
        {canSee('marks') && event.kind === 'meet' && (
          <ListRow
            title={t('more.resultsImport.title')}
            subtitle={t('more.resultsImport.subtitle')}
            leading={<IconTile icon="medal" hue="personalRecord" />}
            onPress={() => navigation.navigate('ResultsImport', { eventId })}
          />
        )}
      </ListCard>
    </Section>
  );
}
