import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { useVideoFrames } from '@/components/media/useVideoFrames';
import type { LibraryClip } from '@/lib/film/clips';
import type { Size } from '@/lib/film/geometry';

// The strip variant of a video holds this many frames side by side.
const STRIP_FRAME_COUNT = 10;
const LOCAL_FRAME_OPTIONS = { frameCount: STRIP_FRAME_COUNT, maxEdge: 176 };
const THUMBNAIL_ASPECT_RATIO = 1.1;

/** Fills its size with the middle of evenly spaced frames, from the server or from the unsent file. */
export function ThumbnailStrip({
  clip: { media, upload },
  width,
  height,
}: Size & { clip: LibraryClip }): ReactElement {
  const localFrames = useVideoFrames(upload?.files[0]?.uri, LOCAL_FRAME_OPTIONS);
  const thumbnailCount = Math.ceil(width / (height * THUMBNAIL_ASPECT_RATIO));
  const thumbnailWidth = width / thumbnailCount;
  const frameWidth = Math.max(thumbnailWidth, (height * media.width) / media.height);
  const frameHeight = (frameWidth * media.height) / media.width;

  function renderFrame(frameIndex: number): ReactElement {
    if (media.state !== 'ready')
      return (
        <Image
          source={localFrames[frameIndex]}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      );
    const imageStyle = {
      width: frameWidth * STRIP_FRAME_COUNT,
      height: frameHeight,
      left: (thumbnailWidth - frameWidth) / 2 - frameIndex * frameWidth,
      top: (height - frameHeight) / 2,
    };
    return (
      <MediaImage
        storageKey={media.storageKey}
        variant="strip"
        contentFit="fill"
        hasErrorIcon={false}
        style={[styles.image, imageStyle]}
      />
    );
  }

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: thumbnailCount }, (_, index) => (
        <View key={index} style={styles.thumbnail}>
          {renderFrame(Math.floor(((index + 0.5) * STRIP_FRAME_COUNT) / thumbnailCount))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: 1, pointerEvents: 'none' },
  thumbnail: { flex: 1, overflow: 'hidden' },
  image: { position: 'absolute' },
});
