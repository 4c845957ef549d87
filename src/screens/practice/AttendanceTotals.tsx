import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Event, Locale } from '@/api/schema';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { STATUSES_BY_EVENT_KIND } from '@/lib/rollCall';
import { STATUS_APPEARANCE } from '@/theme/attendanceAppearance';
import { createStyleHook } from '@/theme/createStyleHook';

import { useRollCallCounts } from './useRollCallCounts';

// The layout must not depend on the counts: a wrap after a tap would move the rows under the thumb.
const MIN_INLINE_WIDTHS: Record<Locale, number> = { en: 360, es: 410 };

interface AttendanceTotalsProps {
  event: Event;
  isCompact: boolean;
}

export function AttendanceTotals({ event, isCompact }: AttendanceTotalsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTHS[useLocale()];
  const counts = useRollCallCounts(event.id);
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {([...STATUSES_BY_EVENT_KIND[event.kind], 'unmarked'] as const).map((status) => (
        <View key={status} accessible style={isInline ? styles.inline : styles.stacked}>
          <Text
            variant={isCompact ? 'numeralS' : 'numeral'}
            color={status === 'unmarked' ? 'text' : STATUS_APPEARANCE[status].color}
          >
            {counts[status]}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {t(`practice.totals.${status}`, { count: counts[status] })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 4,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  compactRow: { paddingTop: 4 },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: 4, flexShrink: 1 },
  stacked: { flex: 1, alignItems: 'center' },
  label: { flexShrink: 1 },
}));
