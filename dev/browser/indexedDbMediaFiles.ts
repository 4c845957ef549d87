import { createStore, del, get, set, type UseStore } from 'idb-keyval';

import type { MediaFiles } from '@/platform/mediaTypes';

import { extractVideoFrames } from './extractVideoFrames';

let store: UseStore | undefined;
const objectUrlsByVideoUri = new Map<string, string>();

function getStore(): UseStore {
  return (store ??= createStore('splitline-uploads', 'files'));
}

async function fetchBlob(uri: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

/** A blob: URI ends with its page, so a staged file's bytes are kept in IndexedDB. */
export const indexedDbMediaFiles: MediaFiles = {
  async stageFile(sourceUri, fileName) {
    await set(fileName, await fetchBlob(sourceUri), getStore());
    return sourceUri;
  },
  async findStagedUri(fileName) {
    const blob = await get<Blob>(fileName, getStore());
    return blob ? URL.createObjectURL(blob) : null;
  },
  deleteStagedFile: (fileName) => del(fileName, getStore()),
  async uploadFile({ fileUri, url, headers, signal, onProgress }) {
    const form = new FormData();
    form.append('file', await fetchBlob(fileUri));
    signal.throwIfAborted();
    // fetch reports no upload progress.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    signal.addEventListener('abort', () => request.abort());
    await new Promise((resolve) => {
      request.onloadend = resolve;
      request.send(form);
    });
    if (request.status === 0) throw new Error(`POST ${url} got no response`);
    return { status: request.status, body: request.responseText };
  },
  // A video element sends no Authorization header.
  async resolveVideoSource({ uri, headers }) {
    const objectUrl =
      objectUrlsByVideoUri.get(uri) ?? URL.createObjectURL(await fetchBlob(uri, headers));
    objectUrlsByVideoUri.set(uri, objectUrl);
    return { uri: objectUrl };
  },
  extractVideoFrames,
  // A browser's picker makes no copy.
  clearPickerCache: () => Promise.resolve(),
  async clearDownloadCache() {
    objectUrlsByVideoUri.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    objectUrlsByVideoUri.clear();
  },
};
