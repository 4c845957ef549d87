import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/layout';

import type { ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  onPress,
  icon,
  hue = 'accent',
  isDisabled = false,
  style,
  ...props
}: Omit<ButtonProps, 'isSubmitting'>): ReactElement {
  const color = isDisabled ? 'textSecondary' : hue;
  return (
    <Touchable
      {...props}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1 },
});
