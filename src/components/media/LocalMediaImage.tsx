import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { LocalMedia } from '@/lib/media';

import { useVideoFrames } from './useVideoFrames';

const POSTER_OPTIONS = { frameCount: 1, maxEdge: 720 };

interface LocalMediaImageProps {
  file: Pick<LocalMedia, 'uri' | 'kind'>;
  style?: StyleProp<ViewStyle>;
}

/** A photo on this phone, or the first frame of a video on it, over a placeholder icon. */
export function LocalMediaImage({ file, style }: LocalMediaImageProps): ReactElement {
  const isVideo = file.kind === 'video';
  const [poster] = useVideoFrames(isVideo ? file.uri : undefined, POSTER_OPTIONS);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name={isVideo ? 'video' : 'images'} size={28} color="controlBorder" />
      <Image
        source={isVideo ? poster : file.uri}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
