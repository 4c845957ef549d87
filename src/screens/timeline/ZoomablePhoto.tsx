import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Media } from '@/api/schema';
import { MediaImage } from '@/components/media/MediaImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  media: Media;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms with a pinch or a double tap, and pans while it is zoomed. */
export function ZoomablePhoto({
  media,
  label,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const [{ width, height }, setFrameSize] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  const fitScale = Math.min(width / media.width, height / media.height);
  const photoWidth = media.width * fitScale;
  const photoHeight = media.height * fitScale;

  // Keeps the photo's edges from moving inside the frame.
  const limitOffset = (
    scale: number,
    x: number,
    y: number,
  ): { scale: number; x: number; y: number } => {
    'worklet';
    const maxX = Math.max(0, (photoWidth * scale - width) / 2);
    const maxY = Math.max(0, (photoHeight * scale - height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };
  const zoomAtPoint = (
    scale: number,
    pointX: number,
    pointY: number,
  ): ReturnType<typeof limitOffset> => {
    'worklet';
    const current = zoom.get();
    const ratio = scale / current.scale;
    return limitOffset(
      scale,
      (pointX - width / 2) * (1 - ratio) + current.x * ratio,
      (pointY - height / 2) * (1 - ratio) + current.y * ratio,
    );
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(zoomAtPoint(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(limitOffset(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(zoomAtPoint(scale, x, y)));
      scheduleOnRN(onZoomChange, scale > 1);
    });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
      >
        <Animated.View testID="zoomable-photo" style={[styles.photo, zoomStyle]}>
          {/* The feed has cached the preview, which shows until the full photo covers it. */}
          <MediaImage storageKey={media.storageKey} contentFit="contain" style={styles.photo} />
          <MediaImage
            storageKey={media.storageKey}
            variant="full"
            contentFit="contain"
            hasErrorIcon={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1 },
});
