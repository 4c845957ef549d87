import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment by its label instead of giving all one width. */
  isContentSized?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A label wraps between words only; at a large font size it shrinks to fit. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isContentSized = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.target, isContentSized ? styles.contentSized : styles.equallySized]}
          >
            <View
              style={[
                styles.segment,
                isContentSized && styles.padded,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="label"
                align="center"
                maxFontSizeMultiplier={1.3}
                numberOfLines={option.label.split(' ').length}
                adjustsFontSizeToFit={isLargeText}
                color={isSelected ? 'onAccent' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  equallySized: { flex: 1 },
  contentSized: { flexGrow: 1, flexShrink: 1 },
  padded: { paddingHorizontal: 8 },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 4,
    paddingHorizontal: 2,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.segment,
  },
  selected: { backgroundColor: colors.accent },
}));
