import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { LibraryClip } from '@/lib/film/clips';
import { getRotatedSize, type Size } from '@/lib/film/geometry';
import { layOutPanes, type Pair } from '@/lib/film/paneLayout';
import type { ScreenProps } from '@/navigation/types';

import { ComparePanes, PANE_GAP } from './ComparePanes';
import { LabelSheet } from './LabelSheet';
import { RenderBar } from './RenderBar';
import { ToolPanels } from './ToolPanels';
import { useComparison } from './useComparison';
import { ClipLoadingScreen } from '../ClipLoadingScreen';
import { PlaybackProvider } from '../playback/PlaybackProvider';
import { StageLayout } from '../playback/StageLayout';
import { useFormFactor } from '../playback/useFormFactor';
import { useClip } from '../useClip';
import { useClipTitleFormatter } from '../useClipTitleFormatter';

export function CompareScreen({ route }: ScreenProps<'FilmCompare'>): ReactElement {
  const { t } = useTranslation();
  const first = useClip(route.params.clipAId);
  const second = useClip(route.params.clipBId);
  if (!first.clip || !second.clip)
    return (
      <ClipLoadingScreen
        title={t('film.compare.title')}
        query={first.clip ? second.query : first.query}
      />
    );

  const clips: Pair<LibraryClip> = [first.clip, second.clip];
  return (
    <PlaybackProvider clips={clips}>
      <CompareContent clips={clips} />
    </PlaybackProvider>
  );
}

function CompareContent({ clips }: { clips: Pair<LibraryClip> }): ReactElement {
  const { t } = useTranslation();
  const formatTitle = useClipTitleFormatter();
  const formFactor = useFormFactor(clips);
  const isTablet = useIsTablet();
  const comparison = useComparison(clips);
  const [stage, setStage] = useState<Size>();

  const { alignments } = comparison;
  const frames: Pair<Size> = [
    getRotatedSize(clips[0].media, alignments[0]),
    getRotatedSize(clips[1].media, alignments[1]),
  ];
  const paneLayout = stage && layOutPanes(frames, stage, PANE_GAP);
  const hasFooter = formFactor === 'tallPhone';
  const renderBar = <RenderBar comparison={comparison} layout={paneLayout?.layout} />;

  return (
    <ScreenLayout
      title={t('film.compare.title')}
      overline={hasFooter || isTablet ? formatTitle(clips[0]) : undefined}
      isScrollable={false}
      isFullWidth
      actions={
        <>
          <IconButton
            icon="undo"
            label={t('common.undo')}
            isDisabled={!comparison.canUndo}
            onPress={comparison.undoEdit}
          />
          {!hasFooter && renderBar}
        </>
      }
      footer={hasFooter && renderBar}
    >
      <StageLayout
        clips={clips}
        onStageLayout={setStage}
        videos={paneLayout && <ComparePanes comparison={comparison} {...paneLayout} />}
      >
        <ToolPanels comparison={comparison} />
      </StageLayout>
      <LabelSheet comparison={comparison} />
    </ScreenLayout>
  );
}
