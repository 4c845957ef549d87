import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedProps,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { useNow } from '@/hooks/useNow';
import { formatTimer } from '@/lib/stopwatch/timeFormat';
import { getElapsedMs, isWatchRunning, type Watch } from '@/lib/stopwatch/watch';
import { createStyleHook } from '@/theme/createStyleHook';
import { TEXT_STYLES } from '@/theme/typography';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);
const SHORTEST_TEXT_LENGTH = formatTimer(0).length;
const RESIZE_INTERVAL_MS = 10_000;

/** `fontSize` fits "0:00.00"; a longer time shrinks to the same width. */
export function TimerDigits({ watch, fontSize }: { watch: Watch; fontSize: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow(RESIZE_INTERVAL_MS);
  const longestText = formatTimer(getElapsedMs(watch, nowMs + RESIZE_INTERVAL_MS));
  const size: TextStyle = {
    fontSize: (fontSize * SHORTEST_TEXT_LENGTH) / longestText.length,
    height: fontSize * 1.1,
  };
  const inputProps: TextInputProps = {
    'aria-label': t('stopwatch.elapsedTime'),
    readOnly: true,
    allowFontScaling: false,
    style: [styles.digits, size],
  };
  const startedAtMs = watch.reps.at(-1)?.startedAtMs;

  if (startedAtMs !== undefined && isWatchRunning(watch))
    return <RunningDigits key={startedAtMs} startedAtMs={startedAtMs} {...inputProps} />;
  return <TextInput {...inputProps} value={longestText} />;
}

/** The UI thread writes the text of a native input, so a frame costs no React render. */
function RunningDigits({
  startedAtMs,
  ...inputProps
}: TextInputProps & { startedAtMs: number }): ReactElement {
  const elapsedMs = useSharedValue(() => Date.now() - startedAtMs);
  useFrameCallback(() => elapsedMs.set(Date.now() - startedAtMs));
  const animatedProps = useAnimatedProps(() => {
    const text = formatTimer(elapsedMs.get());
    return { text, defaultValue: text };
  });
  return <AnimatedTextInput {...inputProps} animatedProps={animatedProps} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  digits: {
    ...TEXT_STYLES.timer,
    lineHeight: undefined,
    width: '100%',
    padding: 0,
    color: colors.text,
    textAlign: 'center',
    includeFontPadding: false,
    pointerEvents: 'none',
  },
}));
