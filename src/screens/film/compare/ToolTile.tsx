import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

interface ToolTileProps {
  label: string;
  icon: IconName | ReactElement;
  isSelected?: boolean;
  onPress: () => void;
  'aria-label'?: string;
}

export function ToolTile({
  label,
  icon,
  isSelected,
  onPress,
  ...props
}: ToolTileProps): ReactElement {
  const styles = useTileStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      {...props}
      aria-selected={isSelected}
      haptic="selection"
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon}
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export const useTileStyles = createStyleHook(({ colors, hues }) => ({
  tile: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent, backgroundColor: hues.accent.tint },
}));
