import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatImprovement } from '@/lib/markFormat';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface ImprovementLabelProps {
  percent: number | null;
  isLarge?: boolean;
}

export function ImprovementLabel({
  percent,
  isLarge = false,
}: ImprovementLabelProps): ReactElement {
  const { t } = useTranslation();
  const hasImproved = percent !== null && percent > 0;
  const text = formatImprovement(percent);
  return (
    <View
      accessible
      aria-label={`${t('marks.improvement')}: ${percent === null ? t('marks.needsTwoMarks') : text}`}
      style={styles.row}
    >
      {hasImproved && <Icon name="trendingUp" size={isLarge ? 20 : 14} color="accent" />}
      <Text
        variant={isLarge ? 'numeral' : 'label'}
        color={hasImproved ? 'accent' : 'textSecondary'}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
