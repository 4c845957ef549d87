import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker, PickedDocument } from './documentTypes';

function openAsset({ name, uri }: DocumentPickerAsset): PickedDocument {
  // expo/fetch rejects React Native's `{ uri }` form part, and reads a File through `bytes()`.
  const file = new File(uri);
  return {
    name,
    content: file,
    release() {
      if (file.exists) file.delete();
    },
  };
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocuments({ isMultiple }) {
    // There is no type filter: .lif has no media type, and Android providers disagree on that of .csv.
    const { assets } = await getDocumentAsync({ multiple: isMultiple, copyToCacheDirectory: true });
    return (assets ?? []).map(openAsset);
  },
};
