import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { Icon } from './Icon';
import { InlineError } from './InlineError';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps {
  label: string;
  value: string;
  onPress: () => void;
  leading?: ReactNode;
  error?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Shows a choice. `onPress` opens the sheet or picker that changes it. */
export function SelectField({
  label,
  value,
  onPress,
  leading,
  error,
  style,
  testID,
}: SelectFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Touchable
        testID={testID}
        aria-label={`${label}: ${value}`}
        accessibilityHint={error}
        onPress={() => onPress()}
        style={[styles.box, error ? styles.invalid : null]}
      >
        {leading}
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="bodySemibold">{value}</Text>
        </View>
        <Icon name="chevronDown" size={16} color="accent" />
      </Touchable>
      <InlineError message={error} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 56,
    paddingLeft: 10,
    paddingRight: 8,
    paddingVertical: 6,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  texts: { flex: 1, marginLeft: 2, marginRight: -4 },
}));
