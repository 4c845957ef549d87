import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { InputField } from '@/lib/markInput';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import type { TextVariant } from '@/theme/typography';

interface KeypadFieldProps {
  field: InputField;
  text: string;
  placeholder: string;
  variant: TextVariant;
  isActive: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows what the NumericKeypad has typed into `field`, with a caret while it is active. */
export function KeypadField({
  field,
  text,
  placeholder,
  variant,
  isActive,
  onPress,
  style,
}: KeypadFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${t(`marks.entry.fields.${field}`)}: ${text || t('common.none')}`}
      aria-selected={isActive}
      aria-live="polite"
      haptic="selection"
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={styles.line}>
        <Text
          variant={variant}
          color={text === '' ? 'textSecondary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.text}
        >
          {text || placeholder}
        </Text>
        <View style={[styles.caret, isActive && styles.activeCaret]} />
        {!text.includes(':') && (
          <Text variant={field === 'wind' ? 'bodySmall' : 'heading'} color="textSecondary">
            {t(`marks.entry.fieldUnits.${field}`)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  text: { flexShrink: 1 },
  caret: { alignSelf: 'stretch', width: 2, marginVertical: 2, borderRadius: 1 },
  activeCaret: { backgroundColor: colors.accent },
}));
