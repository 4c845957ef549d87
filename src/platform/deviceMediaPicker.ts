import * as ImagePicker from 'expo-image-picker';

import { type LocalMedia, MAX_VIDEO_DURATION_MS } from '@/lib/media';

import type { MediaPicker } from './mediaTypes';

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
};
