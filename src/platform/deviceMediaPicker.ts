import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { type LocalMedia, MAX_VIDEO_DURATION_MS } from '@/lib/media';

import { measureVideo } from './deviceVideoReader';
import type { MediaPicker } from './mediaTypes';

/** The directory of the cache in which expo-image-picker creates its files. */
export const PICKER_CACHE_DIRECTORY = 'ImagePicker';
// Below 1, Android converts a HEIC photo to JPEG.
const JPEG_QUALITY = 0.9;

function convertAsset(asset: ImagePicker.ImagePickerAsset): LocalMedia {
  return {
    uri: asset.uri,
    kind: asset.type === 'video' ? 'video' : 'photo',
    width: asset.width,
    height: asset.height,
    durationMs: asset.duration ?? 0,
    byteCount: asset.fileSize ?? 0,
  };
}

/** Returns the output file that the picker created for the camera, unless it is still empty. */
function findCameraOutput(launchedAtMs: number): File | undefined {
  const directory = new Directory(Paths.cache, PICKER_CACHE_DIRECTORY);
  return (directory.exists ? directory.list() : [])
    .filter((entry) => entry instanceof File)
    .find(({ size, lastModified }) => size > 0 && (lastModified ?? 0) > launchedAtMs);
}

async function convertCameraOutput({ uri, size }: File): Promise<LocalMedia> {
  const kind = uri.endsWith('.mp4') ? 'video' : 'photo';
  // If the player cannot read a recording, the server decides whether it is damaged.
  const measurements = kind === 'video' ? await measureVideo(uri).catch(() => null) : null;
  return { uri, kind, byteCount: size, width: 0, height: 0, durationMs: 0, ...measurements };
}

export const deviceMediaPicker: MediaPicker = {
  async requestPermission(source) {
    const permission = await (source === 'camera'
      ? ImagePicker.requestCameraPermissionsAsync()
      : ImagePicker.requestMediaLibraryPermissionsAsync());
    return permission.granted;
  },
  async pickMedia({ source, kinds, maxCount = 1 }) {
    const { Compatible, Current } = ImagePicker.UIImagePickerPreferredAssetRepresentationMode;
    const options: ImagePicker.ImagePickerOptions = {
      mediaTypes: kinds.map((kind) => (kind === 'photo' ? 'images' : 'videos')),
      quality: JPEG_QUALITY,
    };
    const result = await (source === 'camera'
      ? ImagePicker.launchCameraAsync({
          ...options,
          videoMaxDuration: MAX_VIDEO_DURATION_MS / 1000,
        })
      : ImagePicker.launchImageLibraryAsync({
          ...options,
          allowsMultipleSelection: maxCount > 1,
          orderedSelection: maxCount > 1,
          selectionLimit: maxCount,
          shouldDownloadFromNetwork: true,
          // Compatible makes iOS convert HEIC to JPEG. A video needs no conversion.
          preferredAssetRepresentationMode: kinds.includes('photo') ? Compatible : Current,
        }));
    return result.assets?.map(convertAsset) ?? [];
  },
  async recoverCameraFiles(launchedAtMs) {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'assets' in result && result.assets) return result.assets.map(convertAsset);
    // The library saves its request in the activity's onDestroy, which a killed process never runs.
    const file = findCameraOutput(launchedAtMs);
    return file ? [await convertCameraOutput(file)] : [];
  },
};
