import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Text } from '@/components/ui/Text';
import type { LibraryClip } from '@/lib/film/clips';
import type { Size } from '@/lib/film/geometry';

// The strip variant of a video holds this many frames side by side.
const STRIP_FRAME_COUNT = 10;
const THUMBNAIL_ASPECT_RATIO = 1.1;

/** Fills its size with the middle of evenly spaced frames. The server makes them after the upload. */
export function ThumbnailStrip({
  clip,
  width,
  height,
}: Size & { clip: LibraryClip }): ReactElement {
  const { t } = useTranslation();
  const { media, upload } = clip;
  if (media.state !== 'ready')
    return (
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={{ lineHeight: height }}
      >
        {upload ? t('film.onThisPhone') : ''}
      </Text>
    );

  const thumbnailCount = Math.ceil(width / (height * THUMBNAIL_ASPECT_RATIO));
  const thumbnailWidth = width / thumbnailCount;
  const frameWidth = Math.max(thumbnailWidth, (height * media.width) / media.height);
  const frameHeight = (frameWidth * media.height) / media.width;
  return (
    <View style={styles.row}>
      {Array.from({ length: thumbnailCount }, (_, index) => {
        const frameIndex = Math.floor(((index + 0.5) * STRIP_FRAME_COUNT) / thumbnailCount);
        const imageStyle = {
          width: frameWidth * STRIP_FRAME_COUNT,
          height: frameHeight,
          left: (thumbnailWidth - frameWidth) / 2 - frameIndex * frameWidth,
          top: (height - frameHeight) / 2,
        };
        return (
          <View key={index} style={styles.thumbnail}>
            <MediaImage
              storageKey={media.storageKey}
              variant="strip"
              contentFit="fill"
              hasErrorIcon={false}
              style={[styles.image, imageStyle]}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: 1 },
  thumbnail: { flex: 1, overflow: 'hidden' },
  image: { position: 'absolute' },
});
