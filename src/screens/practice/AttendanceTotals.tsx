import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Event } from '@/api/schema';
import { Text } from '@/components/ui/Text';
import { STATUSES_BY_EVENT_KIND } from '@/lib/rollCall';
import { createStyleHook } from '@/theme/createStyleHook';

import { STATUS_APPEARANCE } from './statusAppearance';
import { useRollCallCounts } from './useRollCallCounts';

export function AttendanceTotals({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = useRollCallCounts(event.id);
  return (
    <View style={styles.row}>
      {([...STATUSES_BY_EVENT_KIND[event.kind], 'unmarked'] as const).map((status) => (
        <Text key={status} variant="caption" color="textSecondary" style={styles.total}>
          <Text
            variant="numeral"
            color={status === 'unmarked' ? 'text' : STATUS_APPEARANCE[status].color}
          >
            {counts[status]}
          </Text>
          {` ${t(`practice.totals.${status}`, { count: counts[status] })}`}
        </Text>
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
  total: { flexShrink: 1, lineHeight: 26 },
}));
