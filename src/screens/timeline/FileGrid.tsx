import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LocalMediaImage } from '@/components/media/LocalMediaImage';
import { MediaBadge } from '@/components/media/MediaBadge';
import { formatVideoDuration, type LocalMedia } from '@/lib/media';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

const CELL_PADDING = 3;

interface FileGridProps {
  files: LocalMedia[];
  renderAction?: (index: number) => ReactNode;
}

/** Square thumbnails of files that are still on the phone. */
export function FileGrid({ files, renderAction }: FileGridProps): ReactElement | null {
  const styles = useStyles();
  if (files.length === 0) return null;
  return (
    <View style={styles.grid}>
      {files.map((file, index) => (
        <View key={file.uri} style={styles.cell}>
          <View>
            <LocalMediaImage file={file} style={styles.picture} />
            {file.kind === 'video' && (
              <MediaBadge
                icon="play"
                label={formatVideoDuration(file.durationMs)}
                style={styles.duration}
              />
            )}
            {renderAction?.(index)}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.3%', maxWidth: 138, padding: CELL_PADDING },
  picture: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  duration: { bottom: 6, left: 6 },
}));
