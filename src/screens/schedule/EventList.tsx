import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardCell } from '@/components/ui/ListCardCell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLocale } from '@/hooks/useLocale';
import { formatCalendarDate } from '@/lib/dates';
import { groupBy } from '@/lib/groupBy';
import { type DatedEvent, getMonthStart } from '@/lib/schedule/calendar';
import { BLOCK_GAP, TABLET_GUTTER } from '@/theme/layout';

import { ShareSeasonButton } from './ShareSeasonButton';

const PERIODS = ['upcoming', 'past'] as const;

type Period = (typeof PERIODS)[number];

interface EventListProps {
  events: DatedEvent[];
  today: string;
  renderEvent: (event: DatedEvent) => ReactElement;
}

/** Upcoming or past events, or both side by side on a tablet. */
export function EventList(props: EventListProps): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('upcoming');
  const options = PERIODS.map((value) => ({ value, label: t(`schedule.${value}.label`) }));

  if (useIsTablet())
    return (
      <View style={styles.columns}>
        {options.map(({ value, label }) => (
          <View key={value} style={styles.column}>
            <Text role="heading" variant="heading" style={styles.columnTitle}>
              {label}
            </Text>
            <PeriodList {...props} period={value} />
          </View>
        ))}
      </View>
    );
  return (
    <>
      <SegmentedControl
        label={t('schedule.period')}
        options={options}
        value={period}
        onChange={setPeriod}
        style={styles.spaced}
      />
      <PeriodList key={period} {...props} period={period} />
    </>
  );
}

/** The events of `period` by month, starting with the nearest. */
function PeriodList({
  events,
  today,
  period,
  renderEvent,
}: EventListProps & { period: Period }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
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
    <SectionList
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
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: TABLET_GUTTER },
  column: { flex: 1 },
  columnTitle: { marginBottom: 4, paddingHorizontal: 2 },
  spaced: { marginBottom: BLOCK_GAP },
  listContent: { flexGrow: 1 },
});
