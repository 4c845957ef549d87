import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  hue?: Hue;
  icon?: IconName;
}

export function Badge({ label, hue = 'neutral', icon }: BadgeProps): ReactElement {
  const { hues } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: hues[hue].tint }]}>
      {icon && <Icon name={icon} size={13} color={hue} />}
      <Text variant="badge" color={hue} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 24,
    paddingHorizontal: 9,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
