import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import type { Event, TrainingGroup } from '@/api/schema';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActiveAthletes } from '@/hooks/useMembers';
import { PHONE_GUTTER } from '@/theme/layout';

import { RollCallCell } from './RollCallCell';
import { RollCallRow } from './RollCallRow';
import { RollCallToolbar } from './RollCallToolbar';
import { useRollCallLabels } from './useRollCallLabels';

interface RollCallListProps {
  event: Event;
  /** Scrolls away with the rows, while the toolbar stays pinned. */
  header?: ReactElement;
}

export function RollCallList({ event, header }: RollCallListProps): ReactElement {
  const athletes = useActiveAthletes();
  const labels = useRollCallLabels();
  const [group, setGroup] = useState<TrainingGroup | null>(null);
  const listedAthletes = useMemo(
    () => (group ? athletes.filter((athlete) => athlete.group === group) : athletes),
    [athletes, group],
  );
  return (
    <SectionList
      sections={athletes.length > 0 ? [{ data: listedAthletes }] : []}
      keyExtractor={(athlete) => athlete.id}
      renderItem={({ item, index }) => (
        <RollCallRow
          eventId={event.id}
          eventKind={event.kind}
          athlete={item}
          labels={labels}
          isFirst={index === 0}
          isLast={index === listedAthletes.length - 1}
        />
      )}
      renderSectionHeader={() => (
        <RollCallToolbar
          eventId={event.id}
          listedAthletes={listedAthletes}
          selectedGroup={group}
          onSelectGroup={setGroup}
        />
      )}
      stickySectionHeadersEnabled
      ListHeaderComponent={header}
      ListEmptyComponent={EmptyRoster}
      CellRendererComponent={RollCallCell}
      windowSize={5}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function EmptyRoster(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="members"
      title={t('practice.noAthletes')}
      message={t('practice.noAthletesMessage')}
      action={{
        label: t('practice.addAthletes'),
        icon: 'addMember',
        onPress: () => navigation.navigate('Members'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The chips scroll under the screen's gutters.
  list: { flex: 1, marginHorizontal: -PHONE_GUTTER },
  content: { flexGrow: 1, paddingHorizontal: PHONE_GUTTER, paddingBottom: 8 },
});
