import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileSharer } from './types';

// In points. Only iOS reads these; Android takes its margins from the document's @page rule.
const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function emptyExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

/**
 * Returns a path in an emptied directory. The previous export is deleted only now, because on
 * Android the receiving app reads it after shareAsync has resolved.
 */
function prepareExportFile(fileName: string): File {
  return new File(emptyExportDirectory(), fileName.replace(/[\\/:*?"<>|#%]/g, '-'));
}

export const deviceFileSharer: FileSharer = {
  async shareText({ fileName, mimeType, text }) {
    const file = prepareExportFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async shareFile({ fileName, mimeType, uri }) {
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS, textZoom: 100 });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
  async shareMessage(message) {
    await Share.share({ message });
  },
  async clearSharedFiles() {
    emptyExportDirectory();
  },
};
