import type { ReactElement } from 'react';

import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import type { ButtonProps } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Omit<ButtonProps, 'isSubmitting' | 'aria-label'> {
  icon: IconName;
  /** Omits the circle. */
  isPlain?: boolean;
}

/** `label` is read by screen readers only. */
export function IconButton({
  label,
  icon,
  onPress,
  hue,
  isPlain = false,
  isDisabled = false,
  style,
  testID,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const color = isDisabled ? 'controlBorder' : (hue ?? 'text');
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.target,
        !isPlain && [styles.circle, color === 'accent' && styles.accent],
        style,
      ]}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  accent: { borderColor: hues.accent.border, backgroundColor: hues.accent.tint },
}));
