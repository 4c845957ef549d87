import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getPairItem } from '@/lib/film/clips';
import { cycleZoom, rotateClockwise, toggleMirror } from '@/lib/film/geometry';
import { formatTimelineSeconds, getOffsetMs } from '@/lib/film/timeline';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { ToolTile, useTileStyles } from './ToolTile';
import type { Comparison } from './useComparison';
import { usePlayback, usePlaybackState } from '../playback/PlaybackProvider';
import { RepeatButton } from '../playback/RepeatButton';

/** The offset, and the mirror, rotation and zoom of the active clip. */
export function AlignTools({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const playback = usePlayback();
  const activeIndex = usePlaybackState((state) => state.activeIndex);
  const isLinked = usePlaybackState((state) => state.isLinked);
  const { isMirrored, quarterTurns, zoom } = getPairItem(comparison.alignments, activeIndex);

  function changeZoom(): void {
    comparison.updateAlignment(activeIndex, cycleZoom);
    // The next drag then pans the zoomed picture.
    comparison.setTool(undefined);
  }

  return (
    <>
      {isLinked ? (
        <OffsetStepper />
      ) : (
        <Button
          label={t('film.align.syncHere')}
          icon="link"
          hue="accent"
          onPress={() => playback.toggleLink()}
          style={styles.offset}
        />
      )}
      <ToolTile
        label={t('film.align.mirror')}
        icon="mirror"
        isSelected={isMirrored}
        onPress={() => comparison.updateAlignment(activeIndex, toggleMirror)}
      />
      <ToolTile
        label={t('film.align.rotate')}
        icon="rotate"
        isSelected={quarterTurns > 0}
        onPress={() => comparison.updateAlignment(activeIndex, rotateClockwise)}
      />
      <ToolTile
        label={zoom > 1 ? `${zoom.toFixed(1)}×` : t('film.align.zoom')}
        aria-label={`${t('film.align.zoom')} ${zoom.toFixed(1)}×`}
        icon="zoom"
        isSelected={zoom > 1}
        onPress={changeZoom}
      />
    </>
  );
}

function OffsetStepper(): ReactElement {
  const { t } = useTranslation();
  const tileStyles = useTileStyles();
  const playback = usePlayback();
  const seconds = usePlaybackState(({ timeline }) => {
    const offsetMs = getOffsetMs(timeline);
    return (offsetMs > 0 ? '+' : '') + formatTimelineSeconds(timeline, offsetMs).replace('-', '−');
  });
  return (
    <View style={[tileStyles.tile, styles.offset, styles.stepper]}>
      <RepeatButton
        aria-label={t('film.align.decreaseOffset')}
        onStep={() => playback.changeOffset(-1)}
        style={styles.stepButton}
      >
        <Icon name="remove" color="accent" />
      </RepeatButton>
      <View accessible style={styles.value}>
        <Text testID="offset" variant="numeralS" maxFontSizeMultiplier={1.1}>
          {t('film.seconds', { seconds })}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {t('film.align.offset')}
        </Text>
      </View>
      <RepeatButton
        aria-label={t('film.align.increaseOffset')}
        onStep={() => playback.changeOffset(1)}
        style={styles.stepButton}
      >
        <Icon name="add" color="accent" />
      </RepeatButton>
    </View>
  );
}

const styles = StyleSheet.create({
  offset: { flexGrow: 2, minWidth: 148, borderRadius: RADII.control },
  stepper: { flexDirection: 'row', justifyContent: 'space-between', gap: 0 },
  stepButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The value overlaps the margins of both touch targets, to fit a narrow phone.
  value: { alignItems: 'center', marginHorizontal: -14, pointerEvents: 'none' },
});
