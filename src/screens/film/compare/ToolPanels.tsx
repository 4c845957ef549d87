import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getPairItem, getTrackLetter } from '@/lib/film/clips';

import { AlignTools } from './AlignTools';
import { DrawingList } from './DrawingList';
import { DrawTools } from './DrawTools';
import type { Comparison } from './useComparison';
import { usePlayback, usePlaybackState } from '../playback/PlaybackProvider';
import { useFormFactor } from '../playback/useFormFactor';
import { usePausedSeconds } from '../playback/usePausedSeconds';

export function ToolPanels({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const playback = usePlayback();
  const formFactor = useFormFactor(comparison.clips);
  const isWide = formFactor === 'tablet';
  const hasHeaders = formFactor !== 'shortPhone' && formFactor !== 'landscapePhone';
  const Panel = isWide ? Card : View;
  return (
    <View style={[styles.panels, isWide && styles.row]}>
      <Panel style={isWide && styles.card}>
        {hasHeaders && <AlignHeader comparison={comparison} />}
        <View style={styles.tools}>
          <AlignTools comparison={comparison} />
        </View>
      </Panel>
      <Panel style={isWide && styles.card}>
        {hasHeaders && <DrawHeader comparison={comparison} />}
        <View style={styles.tools}>
          <DrawTools comparison={comparison} />
        </View>
      </Panel>
      {formFactor === 'sidePanelTablet' && (
        <Section title={t('film.drawings.title')}>
          <DrawingList comparison={comparison} playback={playback} />
        </Section>
      )}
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
  const seconds = usePausedSeconds();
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
