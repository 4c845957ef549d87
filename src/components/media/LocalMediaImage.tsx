import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { LocalMedia } from '@/lib/media';

interface LocalMediaImageProps {
  file: Pick<LocalMedia, 'uri' | 'kind'>;
  style?: StyleProp<ViewStyle>;
}

/** A photo on this phone, or the first frame of a video on it. */
export function LocalMediaImage({ file, style }: LocalMediaImageProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {file.kind === 'photo' ? (
        <Image source={file.uri} cachePolicy="none" style={styles.picture} />
      ) : (
        <FirstVideoFrame uri={file.uri} />
      )}
    </View>
  );
}

function FirstVideoFrame({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.muted = true;
    // Android's default of 20 s per player exhausts the heap with a few 4K clips.
    newPlayer.bufferOptions = { preferredForwardBufferDuration: 1, minBufferForPlayback: 0.5 };
  });
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="cover"
      // Android's default SurfaceView ignores the rounded corners of its parent.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  picture: { width: '100%', height: '100%' },
});
