import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';
import { RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PrimaryButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  hue?: 'accent' | 'danger';
  isDisabled?: boolean;
  isSubmitting?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function PrimaryButton({
  label,
  icon,
  onPress,
  hue = 'accent',
  isDisabled = false,
  isSubmitting = false,
  style,
  testID,
}: PrimaryButtonProps): ReactElement {
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const contentColor = isDisabled ? 'textSecondary' : 'onAccent';
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      aria-busy={isSubmitting}
      disabled={isDisabled || isSubmitting}
      onPress={() => onPress()}
      style={[
        styles.ring,
        !isDisabled && { backgroundColor: hues[hue].subtleFill, borderColor: hues[hue].border },
        style,
      ]}
    >
      <View style={[styles.pill, !isDisabled && { backgroundColor: colors[hue] }]}>
        <Text variant="button" color={contentColor} style={styles.label}>
          {label}
        </Text>
        <View
          style={[styles.iconCircle, { backgroundColor: applyOpacity(colors[contentColor], 0.14) }]}
        >
          {isSubmitting ? (
            <ActivityIndicator aria-hidden color={colors[contentColor]} />
          ) : (
            <Icon name={icon} color={contentColor} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  ring: { padding: 3, borderRadius: RADII.pill, borderWidth: 1, borderColor: 'transparent' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingVertical: 4,
    paddingLeft: 20,
    paddingRight: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  iconCircle: {
    width: 34,
    height: 34,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
