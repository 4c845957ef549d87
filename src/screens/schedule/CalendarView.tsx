import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLocale } from '@/hooks/useLocale';
import { addDays, formatCalendarDate } from '@/lib/dates';
import { type DatedEvent, filterByDates, getWeekStart } from '@/lib/schedule/calendar';
import { BLOCK_GAP, TABLET_GUTTER } from '@/theme/layout';

import { KindMarker } from './KindMarker';
import { MonthCalendar, type MonthCalendarProps, MonthCalendarSkeleton } from './MonthCalendar';
import { ShareSeasonButton } from './ShareSeasonButton';

interface CalendarViewProps extends MonthCalendarProps {
  renderEvent: (event: DatedEvent) => ReactElement;
}

/** The month with the events of the selected week below it, or beside it on a tablet. */
export function CalendarView({ renderEvent, ...calendarProps }: CalendarViewProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { events, today, selectedDate } = calendarProps;
  const weekStart = getWeekStart(selectedDate);
  const weekEnd = addDays(weekStart, 6);
  const weekEvents = filterByDates(events, weekStart, weekEnd);
  const isCurrentWeek = weekStart === getWeekStart(today);
  const nextMeet = events.find(
    ({ event, endDate }) => event.kind === 'meet' && !event.isCancelled && endDate >= today,
  );

  const legend = (['practice', 'meet'] as const).map((kind) => (
    <View key={kind} aria-hidden style={styles.legendItem}>
      <KindMarker kind={kind} />
      <Text variant="caption" color="textSecondary">
        {t(`common.eventKinds.${kind}`)}
      </Text>
    </View>
  ));

  return (
    <CalendarLayout month={<MonthCalendar {...calendarProps} />}>
      <Section
        title={
          isCurrentWeek
            ? t('schedule.thisWeek')
            : [weekStart, weekEnd].map((date) => formatCalendarDate(date, 'day', locale)).join('–')
        }
        trailing={legend}
      >
        <ListCard>
          {weekEvents.map(renderEvent)}
          {weekEvents.length === 0 && (
            <ListRow
              title={t('schedule.emptyWeek')}
              titleColor="textSecondary"
              leading={<IconTile icon="calendarOutline" />}
            />
          )}
        </ListCard>
      </Section>
      {isCurrentWeek && nextMeet && !weekEvents.includes(nextMeet) && (
        <Section title={t('schedule.nextMeet')}>
          <ListCard>{renderEvent(nextMeet)}</ListCard>
        </Section>
      )}
      <ShareSeasonButton events={events} date={selectedDate} />
    </CalendarLayout>
  );
}

export function CalendarViewSkeleton({ date }: { date: string }): ReactElement {
  return (
    <CalendarLayout month={<MonthCalendarSkeleton date={date} />}>
      <SkeletonBlock width={88} height={12} />
      <SkeletonRows rowCount={3} />
    </CalendarLayout>
  );
}

function CalendarLayout({
  month,
  children,
}: {
  month: ReactElement;
  children: ReactNode;
}): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View style={isTablet ? styles.columns : styles.stack}>
      <View style={isTablet && styles.monthColumn}>{month}</View>
      <View style={[styles.stack, isTablet && styles.weekColumn]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: BLOCK_GAP },
  columns: { flexDirection: 'row', gap: TABLET_GUTTER },
  monthColumn: { flex: 1 },
  weekColumn: { width: 352 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
