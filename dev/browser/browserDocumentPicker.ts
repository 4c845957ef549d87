import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/platform/documentTypes';

/** Hands over the browser's own File, of which there is no copy to delete. */
export const browserDocumentPicker: DocumentPicker = {
  async pickDocuments({ isMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: isMultiple, base64: false });
    return (assets ?? []).flatMap(({ name, file, uri }) =>
      file ? [{ name, content: file, release: () => URL.revokeObjectURL(uri) }] : [],
    );
  },
};
