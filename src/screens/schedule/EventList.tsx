import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardCell } from '@/components/ui/ListCardCell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/hooks/useLocale';
import { formatCalendarDate } from '@/lib/dates';
import { groupBy } from '@/lib/groupBy';
import { type DatedEvent, getMonthStart } from '@/lib/schedule/calendar';
import { BLOCK_GAP } from '@/theme/layout';

import { ShareSeasonButton } from './ShareSeasonButton';

const PERIODS = ['upcoming', 'past'] as const;

interface EventListProps {
  events: DatedEvent[];
  today: string;
  renderEvent: (event: DatedEvent) => ReactElement;
}

/** Upcoming or past events by month, starting with the nearest. */
export function EventList({ events, today, renderEvent }: EventListProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const sections = useMemo(() => {
    const periodEvents =
      period === 'past'
        ? events.filter(({ endDate }) => endDate < today).reverse()
        : events.filter(({ endDate }) => endDate >= today);
    return [...groupBy(periodEvents, ({ startDate }) => getMonthStart(startDate))].map(
      ([key, data]) => ({ key, data }),
    );
  }, [events, period, today]);

  return (
    <>
      <SegmentedControl
        label={t('schedule.period')}
        options={PERIODS.map((value) => ({ value, label: t(`schedule.${value}.label`) }))}
        value={period}
        onChange={setPeriod}
        style={styles.spaced}
      />
      <SectionList
        key={period}
        sections={sections}
        keyExtractor={({ event }) => event.id}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        contentContainerStyle={styles.listContent}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={formatCalendarDate(section.key, 'monthAndYear', locale)} />
        )}
        renderSectionFooter={() => <View style={styles.spaced} />}
        renderItem={({ item, index, section }) => (
          <ListCardCell isFirst={index === 0} isLast={index === section.data.length - 1}>
            {renderEvent(item)}
          </ListCardCell>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="calendar"
            hue="sprints"
            title={t(`schedule.${period}.emptyTitle`)}
            message={t(`schedule.${period}.emptyMessage`)}
          />
        }
        ListFooterComponent={<ShareSeasonButton events={events} date={today} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: BLOCK_GAP },
  listContent: { flexGrow: 1 },
});
