import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { RADII } from '@/theme/layout';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

interface MetricTileProps {
  value: string;
  label: string;
  icon: IconName;
  hue: Hue;
}

/** Takes an equal share of its row. */
export function MetricTile({ value, label, icon, hue }: MetricTileProps): ReactElement {
  const maxFullSizeLength = useIsNarrow() ? 4 : 5;
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <View style={styles.valueRow}>
        <Text
          variant={value.length > maxFullSizeLength ? 'numeralS' : 'numeral'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {value}
        </Text>
        <Icon name={icon} size={16} color={hue} />
      </View>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', minHeight: 26 },
  value: { flex: 1 },
});
