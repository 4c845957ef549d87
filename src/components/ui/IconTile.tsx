import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  hue?: Hue;
  size?: number;
}

export function IconTile({ icon, hue = 'neutral', size = 36 }: IconTileProps): ReactElement {
  const { hues } = useTheme();
  const borderRadius = size > 36 ? RADII.control : RADII.smallTile;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: hues[hue].tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} color={hue} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
