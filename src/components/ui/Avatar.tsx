import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/lib/names';
import type { Hue } from '@/theme/colors';
import { RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** An athlete's training group. Adults have none. */
  hue?: Hue;
  size?: number;
}

export function Avatar({ name, hue, size = 36 }: AvatarProps): ReactElement {
  const { hues } = useTheme();
  const fontSize = Math.max(11, Math.round(size * 0.36));
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: hues[hue ?? 'neutral'].tint },
      ]}
    >
      <Text
        variant="numeralS"
        color={hue ?? 'text'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize + 4 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
