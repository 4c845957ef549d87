import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { LocalMedia } from '@/lib/media';

import { useVideoFrames } from './useVideoFrames';

const POSTER_OPTIONS = { frameCount: 1, maxEdge: 720 };

interface LocalMediaImageProps {
  file: Pick<LocalMedia, 'uri' | 'kind'>;
  style?: StyleProp<ViewStyle>;
}

/** A photo on this phone, or the first frame of a video on it. */
export function LocalMediaImage({ file, style }: LocalMediaImageProps): ReactElement {
  const isVideo = file.kind === 'video';
  const [poster] = useVideoFrames(isVideo ? file.uri : undefined, POSTER_OPTIONS);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        source={isVideo ? poster : file.uri}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
