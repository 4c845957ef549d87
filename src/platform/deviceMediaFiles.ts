import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

import { PICKER_CACHE_DIRECTORY } from './deviceMediaPicker';
import { extractVideoFrames } from './deviceVideoReader';
import type { MediaFiles } from './mediaTypes';

function getStagedFile(fileName: string): File {
  return new File(Paths.document, 'uploads', fileName);
}

let hasStartedUpload = false;

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const deviceMediaFiles: MediaFiles = {
  async stageFile(sourceUri, fileName) {
    const file = getStagedFile(fileName);
    file.parentDirectory.create({ idempotent: true });
    await new File(sourceUri).copy(file);
    return file.uri;
  },
  async findStagedUri(fileName) {
    const file = getStagedFile(fileName);
    return file.exists ? file.uri : null;
  },
  async deleteStagedFile(fileName) {
    const file = getStagedFile(fileName);
    if (file.exists) file.delete();
  },
  async uploadFile({ fileUri, url, headers, signal, onProgress }) {
    if (!hasStartedUpload) {
      hasStartedUpload = true;
      // iOS writes each multipart body to this directory, where a force-close leaves it behind.
      deleteCacheDirectory('uploads');
    }
    return new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
  },
  resolveVideoSource: async (source) => source,
  extractVideoFrames,
  async clearDownloadCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
  clearPickerCache: async () => deleteCacheDirectory(PICKER_CACHE_DIRECTORY),
};
