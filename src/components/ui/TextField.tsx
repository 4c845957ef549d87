import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';
import { RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';
import { TEXT_STYLES } from '@/theme/typography';

import { IsInSheetContext } from './BottomSheet';
import { Icon } from './Icon';
import { InlineError } from './InlineError';
import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises with the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext)
    ? (BottomSheetTextInput as ComponentType<InputProps>)
    : TextInput;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <InlineError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.danger },
  icon: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 15,
    color: colors.text,
  },
  multiline: {
    minHeight: 128,
    maxHeight: 240,
    paddingTop: 12,
    paddingBottom: 12,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
