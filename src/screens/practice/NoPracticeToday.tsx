import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useEvents, useEventTitleFormatter } from '@/hooks/useEvents';
import { useToday } from '@/hooks/useToday';
import { useViewer } from '@/hooks/useViewer';
import { filterHeldEvents } from '@/lib/events';

interface NoPracticeTodayProps {
  onStart: () => void;
  onOpenPicker: () => void;
}

export function NoPracticeToday({ onStart, onOpenPicker }: NoPracticeTodayProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { club } = useViewer();
  const formatEventTitle = useEventTitleFormatter();
  const events = useEvents();
  const meets = filterHeldEvents(events, 'meet', useToday(), club.timeZone);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {meets.length > 0 && (
        <ListCard>
          {meets.map((meet) => (
            <ListRow
              key={meet.id}
              title={formatEventTitle(meet)}
              subtitle={t('practice.todaysMeet')}
              leading={<IconTile icon="flag" hue="throws" />}
              onPress={() => navigation.navigate('RollCall', { eventId: meet.id })}
            />
          ))}
        </ListCard>
      )}
      <EmptyState
        icon="stopwatch"
        title={t('practice.noPractice')}
        message={t('practice.noPracticeMessage')}
        action={{ label: t('practice.start'), icon: 'play', onPress: onStart }}
      >
        {events.length > 0 && (
          <TextButton label={t('practice.openAnother')} onPress={onOpenPicker} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
