import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, {
  FadeIn,
  FadeInDown,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';

import { hideToast, useToastStore } from '@/stores/toastStore';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';
import { DURATIONS_MS } from '@/theme/motion';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const SLIDE_IN = FadeInDown.duration(DURATIONS_MS.toast);
const FADE_IN = FadeIn.duration(DURATIONS_MS.fade).reduceMotion(ReduceMotion.Never);

/** Shows the message of the last showToast call. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
  if (!toast) return null;

  const { message, isError, action } = toast;
  return (
    <Animated.View
      role="status"
      entering={isMotionReduced ? FADE_IN : SLIDE_IN}
      style={styles.toast}
    >
      <Icon name={isError ? 'alert' : 'checkCircle'} color={isError ? 'danger' : 'accent'} />
      <Text style={styles.message} onPress={hideToast}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toast: {
    marginBottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.surfaceOverlay,
  },
  message: { flex: 1, paddingVertical: 8 },
}));
