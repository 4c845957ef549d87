import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getPairItem, getTrackLetter } from '@/lib/film/clips';
import { formatTimelineSeconds, getFrameTimeMs } from '@/lib/film/timeline';

import { AlignTools } from './AlignTools';
import { DrawTools } from './DrawTools';
import type { Comparison } from './useComparison';
import { usePlaybackState } from '../playback/PlaybackProvider';
import { useFormFactor } from '../playback/useFormFactor';

export function ToolPanels({ comparison }: { comparison: Comparison }): ReactElement {
  const formFactor = useFormFactor();
  const isTablet = formFactor === 'tablet';
  const hasHeaders = isTablet || formFactor === 'tallPhone';
  const Panel = isTablet ? Card : View;
  return (
    <View style={[styles.panels, isTablet && styles.row]}>
      <Panel style={isTablet && styles.card}>
        {hasHeaders && <AlignHeader comparison={comparison} />}
        <View style={styles.tools}>
          <AlignTools comparison={comparison} />
        </View>
      </Panel>
      <Panel style={isTablet && styles.card}>
        {hasHeaders && <DrawHeader comparison={comparison} />}
        <View style={styles.tools}>
          <DrawTools comparison={comparison} />
        </View>
      </Panel>
    </View>
  );
}

function AlignHeader({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const activeIndex = usePlaybackState((state) => state.activeIndex);
  const isLinked = usePlaybackState((state) => state.isLinked);
  const canPan = !comparison.tool && getPairItem(comparison.alignments, activeIndex).zoom > 1;
  const linkedHint = canPan ? 'pan' : 'unlink';
  return (
    <SectionHeader
      title={t('film.align.title', { letter: getTrackLetter(activeIndex) })}
      caption={t(`film.align.hints.${isLinked ? linkedHint : 'sync'}`)}
    />
  );
}

function DrawHeader({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const seconds = usePlaybackState(({ timeline, activeIndex, isPlaying }) =>
    isPlaying ? undefined : formatTimelineSeconds(timeline, getFrameTimeMs(timeline, activeIndex)),
  );
  const caption =
    comparison.tool === 'text'
      ? t('film.draw.textHint')
      : seconds && t('film.draw.pinnedTo', { seconds });
  return <SectionHeader title={t('film.draw.title')} caption={caption} />;
}

const styles = StyleSheet.create({
  panels: { gap: 8 },
  row: { flexDirection: 'row' },
  card: { flex: 1, paddingTop: 10 },
  tools: { flexDirection: 'row', gap: 6 },
});
