import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { Hue } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  hue?: Hue;
  isDisabled?: boolean;
  isSubmitting?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  icon,
  hue,
  isDisabled = false,
  isSubmitting = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textSecondary' : (hue ?? 'text');
  return (
    <Touchable
      {...props}
      disabled={isDisabled || isSubmitting}
      aria-busy={isSubmitting}
      onPress={() => onPress()}
      style={[styles.button, color === 'accent' && styles.accent, style]}
    >
      {isSubmitting && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isSubmitting && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodySemibold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  accent: { borderColor: hues.accent.border, backgroundColor: hues.accent.tint },
  label: { flexShrink: 1 },
}));
