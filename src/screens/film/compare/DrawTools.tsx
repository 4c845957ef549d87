import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AnnotationShape } from '@/api/schema';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { ANNOTATION_COLORS, type AnnotationColorName } from '@/lib/film/shapes';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { DrawingList } from './DrawingList';
import { SHAPE_ICONS } from './shapeIcons';
import { ToolTile } from './ToolTile';
import type { Comparison } from './useComparison';
import { usePlayback } from '../playback/PlaybackProvider';

const SHAPES = Object.keys(SHAPE_ICONS) as AnnotationShape[];
const COLOR_NAMES = Object.keys(ANNOTATION_COLORS) as AnnotationColorName[];

export function DrawTools({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const playback = usePlayback();
  const [sheet, setSheet] = useState<'color' | 'list'>();
  const { tool, colorName } = comparison;

  function toggleTool(shape: AnnotationShape): void {
    playback.pausePlayback();
    comparison.setTool(tool === shape ? undefined : shape);
  }

  function renderSwatch(name: AnnotationColorName): ReactElement {
    return <View style={[styles.swatch, { backgroundColor: ANNOTATION_COLORS[name] }]} />;
  }

  return (
    <>
      {SHAPES.map((shape) => (
        <ToolTile
          key={shape}
          label={t(`film.shapes.${shape}`)}
          icon={SHAPE_ICONS[shape]}
          isSelected={tool === shape}
          onPress={() => toggleTool(shape)}
        />
      ))}
      <ToolTile
        label={t('film.draw.color')}
        aria-label={`${t('film.draw.color')}: ${t(`film.colors.${colorName}`)}`}
        icon={renderSwatch(colorName)}
        onPress={() => setSheet('color')}
      />
      <ToolTile label={t('film.draw.list')} icon="list" onPress={() => setSheet('list')} />
      <BottomSheet
        isOpen={sheet === 'list'}
        onClose={() => setSheet(undefined)}
        title={t('film.drawings.title')}
        subtitle={t('film.drawings.subtitle')}
      >
        <DrawingList
          comparison={comparison}
          playback={playback}
          onSeek={() => setSheet(undefined)}
        />
      </BottomSheet>
      <OptionSheet
        isOpen={sheet === 'color'}
        onClose={() => setSheet(undefined)}
        title={t('film.draw.color')}
        options={COLOR_NAMES.map((name) => ({
          value: name,
          label: t(`film.colors.${name}`),
          leading: renderSwatch(name),
        }))}
        selected={colorName}
        onSelect={comparison.setColorName}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  swatch: {
    width: 20,
    height: 20,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
