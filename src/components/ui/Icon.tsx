import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';
import { type IconName, IONICONS_GLYPHS, MATERIAL_GLYPHS } from '@/theme/icons';
import { useTheme } from '@/theme/ThemeContext';

export const ICON_FONT_FILES = { ...Ionicons.font, ...MaterialCommunityIcons.font };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isMaterialIcon(name: IconName): name is keyof typeof MATERIAL_GLYPHS {
  return name in MATERIAL_GLYPHS;
}

/** Icons are hidden from screen readers; the control or text beside one carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return isMaterialIcon(name) ? (
    <MaterialCommunityIcons
      aria-hidden
      name={MATERIAL_GLYPHS[name]}
      size={size}
      color={colors[color]}
    />
  ) : (
    <Ionicons aria-hidden name={IONICONS_GLYPHS[name]} size={size} color={colors[color]} />
  );
}
