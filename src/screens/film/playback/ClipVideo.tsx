import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayerStatus, type VideoSource, VideoView } from 'expo-video';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClipAlignment } from '@/api/schema';
import { MediaImage } from '@/components/media/MediaImage';
import { VideoNotice } from '@/components/media/VideoNotice';
import { useVideoSource } from '@/hooks/useVideoSource';
import type { LibraryClip } from '@/lib/film/clips';
import { DEFAULT_ALIGNMENT, getRotatedSize, mapToPane, type Size } from '@/lib/film/geometry';

import { usePlayback } from './PlaybackProvider';

interface ClipVideoProps {
  clip: LibraryClip;
  trackIndex: number;
  pane: Size;
  alignment: ClipAlignment;
  /** Drawn over the picture once the video has loaded. */
  children: ReactNode;
}

/** Shows one track of the playback, from the phone while the clip waits for its upload. */
export function ClipVideo(props: ClipVideoProps): ReactElement {
  const { media, upload } = props.clip;
  const stored = useVideoSource(media.state === 'ready' ? media.storageKey : null);
  const [attemptCount, setAttemptCount] = useState(1);
  const source = upload?.files[0]?.uri ?? stored.source;

  function renderContent(): ReactElement {
    if (source)
      return (
        <TrackPlayer
          key={`${media.state}:${attemptCount}`}
          {...props}
          source={source}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      );
    if (media.state !== 'ready') return <VideoNotice status={media.state} />;
    return <VideoNotice status={stored.isError ? 'error' : 'loading'} onRetry={stored.retry} />;
  }

  return <View style={[styles.pane, props.pane]}>{renderContent()}</View>;
}

interface TrackPlayerProps extends ClipVideoProps {
  source: VideoSource;
  onRetry: () => void;
}

function TrackPlayer({
  clip,
  trackIndex,
  pane,
  alignment,
  source,
  onRetry,
  children,
}: TrackPlayerProps): ReactElement {
  const playback = usePlayback();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'error'>('loading');
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.muted = playback.store.getState().timeline.tracks.length > 1;
    // The default on iOS stops other apps' audio even for a muted player.
    newPlayer.audioMixingMode = 'auto';
    // Android's default of 20 s per player exhausts the heap with two 4K clips.
    newPlayer.bufferOptions = { preferredForwardBufferDuration: 5 };
  });
  const { frameRate, durationMs, storageKey } = clip.media;
  const isLocal = clip.upload !== undefined;
  // iOS can report the track after `readyToPlay`.
  const { videoTrack } = useEvent(player, 'videoTrackChange', { videoTrack: player.videoTrack });
  const localFrameRate = isLocal ? Math.round(videoTrack?.frameRate ?? 0) : 0;

  useEffect(() => {
    // A loaded player reports `loading` again during each seek.
    function applyStatus(event: { status: VideoPlayerStatus }): void {
      if (event.status === 'readyToPlay') setStatus('loaded');
      if (event.status === 'error') setStatus('error');
    }
    const subscription = player.addListener('statusChange', applyStatus);
    applyStatus(player);
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    if (status !== 'loaded') return;
    const timing = isLocal
      ? { frameRate: localFrameRate || frameRate, durationMs: player.duration * 1000 || durationMs }
      : { frameRate, durationMs };
    const detachPlayer = playback.attachPlayer(trackIndex, player, timing);
    const subscription = player.addListener('playToEnd', () => {
      if (playback.store.getState().isPlaying) playback.seekTrack(trackIndex, Infinity);
    });
    return () => {
      subscription.remove();
      detachPlayer();
    };
  }, [playback, player, status, trackIndex, isLocal, localFrameRate, frameRate, durationMs]);

  const size = getRotatedSize(pane, alignment);
  const center = mapToPane(DEFAULT_ALIGNMENT.center, alignment, pane);
  const transform = [
    { translateX: center.x - size.width / 2 },
    { translateY: center.y - size.height / 2 },
    { scaleX: alignment.isMirrored ? -1 : 1 },
    { rotate: `${alignment.quarterTurns * 90}deg` },
    { scale: alignment.zoom },
  ];
  return (
    <>
      <View style={[styles.picture, size, { transform }]}>
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="contain"
          // Android's default SurfaceView can be neither transformed nor clipped.
          surfaceType="textureView"
          allowsVideoFrameAnalysis={false}
          style={size}
        />
        {status !== 'loaded' && !isLocal && (
          <MediaImage
            storageKey={storageKey}
            hasErrorIcon={false}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {status === 'loaded' ? children : <VideoNotice status={status} onRetry={onRetry} />}
    </>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden' },
  picture: { position: 'absolute', pointerEvents: 'none' },
});
