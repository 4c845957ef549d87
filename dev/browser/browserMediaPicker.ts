import { deviceMediaPicker } from '@/platform/deviceMediaPicker';
import type { MediaPicker } from '@/platform/mediaTypes';

/** In a browser, expo-image-picker grants every permission and reports durations in seconds. */
export const browserMediaPicker: MediaPicker = {
  requestPermission: async (source) =>
    source === 'library' ||
    (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
  async pickMedia(options) {
    const files = await deviceMediaPicker.pickMedia(options);
    return files.map((file) => ({ ...file, durationMs: file.durationMs * 1000 }));
  },
  recoverCameraFiles: async () => [],
};
