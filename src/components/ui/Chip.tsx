import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Hue } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  count?: number;
  dotHue?: Hue;
  icon?: IconName;
  trailingIcon?: IconName;
  'aria-label'?: string;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  count,
  dotHue,
  icon,
  trailingIcon,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      {...props}
      aria-selected={isSelected}
      haptic="selection"
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {dotHue && <ColorDot color={dotHue} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        {label !== '' && (
          <Text variant="label" color={color}>
            {label}
          </Text>
        )}
        {count !== undefined && (
          <Text variant="bodySmall" color={isSelected ? 'accent' : 'textSecondary'}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent, backgroundColor: hues.accent.tint },
}));
