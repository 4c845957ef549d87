import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { usePlayback, usePlaybackState } from './PlaybackProvider';
import { RepeatButton } from './RepeatButton';

export function TransportControls({ hasLink }: { hasLink: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const playback = usePlayback();
  const isPlaying = usePlaybackState((state) => state.isPlaying);
  const isLinked = usePlaybackState((state) => state.isLinked);
  const speed = usePlaybackState((state) => state.speed);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('film.playback.speed', { speed })}
        haptic="selection"
        onPress={() => playback.cycleSpeed()}
        style={styles.circle}
      >
        <Text variant="label" maxFontSizeMultiplier={1.1}>
          {speed}×
        </Text>
      </Touchable>
      <View style={styles.row}>
        <RepeatButton
          aria-label={t('film.playback.previousFrame')}
          onStep={() => playback.stepFrame(-1)}
          style={[styles.circle, styles.step]}
        >
          <Icon name="frameBack" size={24} />
        </RepeatButton>
        <Touchable
          aria-label={t(isPlaying ? 'film.playback.pause' : 'film.playback.play')}
          onPress={() => playback.togglePlayback()}
          style={[styles.circle, styles.play]}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} size={24} color="background" />
        </Touchable>
        <RepeatButton
          aria-label={t('film.playback.nextFrame')}
          onStep={() => playback.stepFrame(1)}
          style={[styles.circle, styles.step]}
        >
          <Icon name="frameForward" size={24} />
        </RepeatButton>
      </View>
      {hasLink ? (
        <IconButton
          icon={isLinked ? 'link' : 'unlink'}
          hue={isLinked ? 'accent' : 'warning'}
          label={t(isLinked ? 'film.playback.unlink' : 'film.playback.link')}
          onPress={() => playback.toggleLink()}
        />
      ) : (
        <IconButton
          icon="retry"
          label={t('film.playback.restart')}
          onPress={() => playback.seekTrack(0, 0)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 10 },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  step: { backgroundColor: colors.surfaceRaised },
  play: { width: 56, height: 56, backgroundColor: colors.text },
}));
