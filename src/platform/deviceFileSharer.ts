import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from './types';

/**
 * Returns a path in an emptied directory. The previous export is deleted only now, because on
 * Android the receiving app reads it after shareAsync has resolved.
 */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName.replace(/[\\/:*?"<>|#%]/g, '-'));
}

export const deviceFileSharer: FileSharer = {
  async shareText({ fileName, mimeType, text }) {
    const file = prepareExportFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async shareFile({ fileName, mimeType, uri }) {
    const file = prepareExportFile(fileName);
    await new File(uri).copy(file);
    await shareAsync(file.uri, { mimeType });
  },
};
