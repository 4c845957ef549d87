import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import type { LibraryClip } from '@/lib/film/clips';
import type { Size } from '@/lib/film/geometry';

import { PlaybackCard } from './PlaybackCard';
import { useFormFactor } from './useFormFactor';

const SIDE_PANEL_WIDTH = 328;

interface StageLayoutProps {
  clips: readonly LibraryClip[];
  videos: ReactNode;
  /** Receives the size of the area that the controls leave for `videos`. */
  onStageLayout: (stage: Size) => void;
  /** The controls that follow the playback controls. */
  children: ReactNode;
}

/** Puts the controls under or beside the videos. Both share one tree, so a rotation keeps the players. */
export function StageLayout({
  clips,
  videos,
  onStageLayout,
  children,
}: StageLayoutProps): ReactElement {
  const formFactor = useFormFactor(clips);
  const hasSidePanel = formFactor === 'landscapePhone' || formFactor === 'sidePanelTablet';

  function handleStageLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another one can report an empty layout.
    if (width > 0 && height > 0) onStageLayout({ width, height });
  }

  return (
    <View style={[styles.container, hasSidePanel && styles.row]}>
      <View style={styles.stage} onLayout={handleStageLayout}>
        <View style={[StyleSheet.absoluteFill, styles.videos, !hasSidePanel && styles.centered]}>
          {videos}
        </View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.controls, hasSidePanel && styles.sidePanel]}
        contentContainerStyle={styles.controlsContent}
      >
        <PlaybackCard clips={clips} isWide={formFactor === 'tablet'} />
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 8, paddingBottom: 4 },
  row: { flexDirection: 'row' },
  stage: { flex: 1, minHeight: 180 },
  videos: { alignItems: 'center' },
  centered: { justifyContent: 'center' },
  controls: { flexGrow: 0 },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  controlsContent: { gap: 8, paddingBottom: 4 },
});
