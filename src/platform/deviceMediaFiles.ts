import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

import type { MediaFiles } from './mediaTypes';

function getStagedFile(fileName: string): File {
  return new File(Paths.document, 'uploads', fileName);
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
  uploadFile: ({ fileUri, url, headers, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  resolveVideoSource: async (source) => source,
  async clearDownloadCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
  async clearPickerCache() {
    const pickerDirectory = new Directory(Paths.cache, 'ImagePicker');
    if (pickerDirectory.exists) pickerDirectory.delete();
  },
};
