import type { FileSharer } from '@/platform/types';

function downloadFile(fileName: string, uri: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

function downloadText(fileName: string, mimeType: string, text: string): void {
  downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: mimeType })));
}

export const downloadFileSharer: FileSharer = {
  shareText: async ({ fileName, mimeType, text }) => downloadText(fileName, mimeType, text),
  shareFile: async ({ fileName, uri }) => downloadFile(fileName, uri),
  // A page cannot print to a file, so this downloads the document that a phone would print.
  sharePdf: async ({ fileName, html }) => downloadText(`${fileName}.html`, 'text/html', html),
  shareMessage: async (message) => downloadText('message.txt', 'text/plain', message),
  // A download leaves no copy in the app.
  clearSharedFiles: async () => undefined,
};
