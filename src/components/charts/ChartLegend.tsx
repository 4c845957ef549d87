import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Discipline } from '@/api/schema';
import { getBetterDirection } from '@/lib/disciplines';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function ChartLegend({ discipline }: { discipline: Discipline }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.item}>
        <Icon name="star" size={13} color="personalRecord" />
        <Text variant="caption" color="textSecondary">
          {t('marks.chart.currentRecord')}
        </Text>
      </View>
      <View style={[styles.item, styles.fill]}>
        <View style={styles.ring} />
        <Text variant="caption" color="textSecondary">
          {t('marks.chart.earlierRecord')}
        </Text>
      </View>
      <View style={styles.item}>
        <Icon name="arrowUp" size={13} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {t(`marks.directions.${getBetterDirection(discipline)}`)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, marginTop: 6 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  fill: { flexGrow: 1 },
  ring: {
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.personalRecord,
  },
}));
