import type { FileSharer } from '@/platform/types';

function downloadFile(fileName: string, uri: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const downloadFileSharer: FileSharer = {
  shareText: async ({ fileName, mimeType, text }) =>
    downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: mimeType }))),
  shareFile: async ({ fileName, uri }) => downloadFile(fileName, uri),
};
