import type { FrameImage, FrameOptions } from '@/platform/mediaTypes';

function waitForEvent(video: HTMLVideoElement, eventName: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () => reject(new Error(`The video did not load: ${video.error?.message}`));
  });
}

/** expo-video makes no thumbnails in a browser. */
export async function extractVideoFrames(
  uri: string,
  { frameCount, maxEdge }: FrameOptions,
): Promise<FrameImage[]> {
  const video = Object.assign(document.createElement('video'), { preload: 'auto', src: uri });
  await waitForEvent(video, 'loadeddata');
  const scale = maxEdge / Math.max(video.videoWidth, video.videoHeight);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth * scale,
    height: video.videoHeight * scale,
  });
  const frames: FrameImage[] = [];
  for (let index = 0; index < frameCount; index++) {
    video.currentTime = (video.duration * index) / frameCount;
    await waitForEvent(video, 'seeked');
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    frames.push({ uri: canvas.toDataURL('image/jpeg') });
  }
  return frames;
}
