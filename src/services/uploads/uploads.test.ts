import { onlineManager } from '@tanstack/react-query';

import { ApiError, CodedError } from '@/api/errors';
import type { LocalMedia } from '@/lib/media';
import type { MediaFiles } from '@/platform/mediaTypes';
import { useUploadStore } from '@/stores/uploadStore';
import { buildSession } from '@test/builders';
import {
  createMemoryKeyValueStore,
  createMemoryMediaFiles,
  installMemoryServices,
} from '@test/memoryServices';

import { createTarget } from './createTarget';
import { discardUpload, enqueueUpload, retryUpload, startUploadQueue } from './uploads';

jest.mock('./createTarget');

const SESSION = buildSession();
const CREATED = { status: 201, body: '{}' };
const PHOTO: LocalMedia = {
  uri: 'file:///picked.jpg',
  kind: 'photo',
  width: 4,
  height: 3,
  durationMs: 0,
  byteCount: 100,
};
const VIDEO: LocalMedia = { ...PHOTO, uri: 'file:///picked.mov', kind: 'video', byteCount: 300 };

const createTargetMock = jest.mocked(createTarget);
const uploadFileMock: jest.MockedFunction<MediaFiles['uploadFile']> = jest.fn();
const storedEntries = new Map<string, string>();
const stagedFileNames = new Set<string>();
let stopQueue = () => {};

/** Starts a queue on the storage that earlier launches of the test left. */
async function launchQueue({ session = SESSION, containerUri = 'file:///first' } = {}) {
  stopQueue();
  const services = installMemoryServices({
    keyValueStore: createMemoryKeyValueStore(storedEntries),
    mediaFiles: {
      ...createMemoryMediaFiles(stagedFileNames, containerUri),
      uploadFile: uploadFileMock,
    },
  });
  stopQueue = startUploadQueue(session);
  await advanceTime(0);
  return services;
}

function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function enqueuePost(files: LocalMedia[]) {
  const upload = await enqueueUpload({
    target: { type: 'post', body: 'Relay', isAnnouncement: false },
    files,
  });
  await advanceTime(0);
  return upload;
}

function listCreatedIds() {
  return createTargetMock.mock.calls.map(([upload]) => upload.id);
}

/** Leaves the next file upload open, and returns the function that completes it. */
function deferNextUpload() {
  let completeUpload = () => {};
  uploadFileMock.mockReturnValueOnce(
    new Promise((resolve) => (completeUpload = () => resolve(CREATED))),
  );
  return completeUpload;
}

beforeEach(async () => {
  jest.useFakeTimers();
  storedEntries.clear();
  stagedFileNames.clear();
  uploadFileMock.mockReset().mockResolvedValue(CREATED);
  createTargetMock.mockReset().mockResolvedValue();
  await launchQueue();
});

afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

test('a sent upload leaves no entry and no staged file', async () => {
  const { id } = await enqueuePost([PHOTO, VIDEO]);

  expect(listCreatedIds()).toEqual([id]);
  expect([...useUploadStore.getState().uploads, ...storedEntries, ...stagedFileNames]).toEqual([]);
});

test('progress is weighted by file size', async () => {
  uploadFileMock.mockResolvedValueOnce(CREATED);
  deferNextUpload();
  const { id } = await enqueuePost([PHOTO, VIDEO]);

  uploadFileMock.mock.lastCall![0].onProgress(0.5);

  expect(useUploadStore.getState().activityById[id]).toEqual({ state: 'sending', fraction: 0.625 });
});

test('a relaunch sends only the unsent file, from the moved container', async () => {
  uploadFileMock.mockResolvedValueOnce(CREATED);
  deferNextUpload();
  const { id, files } = await enqueuePost([PHOTO, VIDEO]);
  uploadFileMock.mockClear();

  await launchQueue({ containerUri: 'file:///second' });

  const { storageKey } = files[1]!;
  expect(uploadFileMock.mock.calls).toMatchObject([
    [
      {
        fileUri: `file:///second/${storageKey}.mov`,
        url: `http://localhost/media/upload?clientId=${storageKey}`,
      },
    ],
  ]);
  expect(listCreatedIds()).toEqual([id]);
});

test.each([200, 401, 429, 503])('status %d is retried after a backoff', async (status) => {
  uploadFileMock.mockResolvedValueOnce({ status, body: '<html>' });
  const { id } = await enqueuePost([PHOTO]);
  expect(useUploadStore.getState().activityById[id]).toEqual({ state: 'retrying' });

  await advanceTime(2500);

  expect(listCreatedIds()).toEqual([id]);
});

test('a reconnect repeats a request whose response was lost, with the same id', async () => {
  onlineManager.setOnline(false);
  createTargetMock.mockRejectedValueOnce(new CodedError('network', 'No response'));
  const { id } = await enqueuePost([]);

  onlineManager.setOnline(true);
  await advanceTime(0);

  expect(listCreatedIds()).toEqual([id, id]);
});

test('a refused upload keeps its draft and does not block the next one', async () => {
  uploadFileMock.mockResolvedValueOnce({ status: 422, body: '{"code":"media_corrupt"}' });
  const refused = await enqueuePost([PHOTO]);
  const next = await enqueuePost([PHOTO]);

  await launchQueue();

  expect(listCreatedIds()).toEqual([next.id]);
  expect(useUploadStore.getState().uploads).toEqual([{ ...refused, errorCode: 'media_corrupt' }]);
});

test('a manual retry sends a file again that the server has since deleted', async () => {
  createTargetMock.mockRejectedValueOnce(new ApiError(403, { code: 'access_denied' }));
  const { id } = await enqueuePost([PHOTO]);

  await retryUpload(id);
  await advanceTime(0);

  expect(uploadFileMock).toHaveBeenCalledTimes(2);
  expect(useUploadStore.getState().uploads).toEqual([]);
});

test('a text post overtakes a video, and a second video waits', async () => {
  deferNextUpload();
  await enqueuePost([VIDEO]);
  await enqueuePost([VIDEO]);

  const { id } = await enqueuePost([]);

  expect(listCreatedIds()).toEqual([id]);
});

test('a discarded upload creates nothing and leaves nothing', async () => {
  const completeUpload = deferNextUpload();
  const { id } = await enqueuePost([VIDEO]);

  await discardUpload(id);
  completeUpload();
  await advanceTime(0);

  expect(uploadFileMock.mock.lastCall![0].signal.aborted).toBe(true);
  expect([...listCreatedIds(), ...storedEntries, ...stagedFileNames]).toEqual([]);
});

test('an upload waits for its own user while another one is signed in', async () => {
  const completeUpload = deferNextUpload();
  const { id } = await enqueuePost([VIDEO]);

  await launchQueue({ session: { ...SESSION, user: { ...SESSION.user, id: 'other-user' } } });
  completeUpload();
  await advanceTime(0);
  expect([...listCreatedIds(), ...useUploadStore.getState().uploads]).toEqual([]);

  await launchQueue();
  expect(listCreatedIds()).toEqual([id]);
});

test('a failed storage write rejects and leaves no staged file', async () => {
  const { keyValueStore } = await launchQueue();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('The disk is full'));

  await expect(enqueuePost([PHOTO])).rejects.toMatchObject({ code: 'save_failed' });

  expect([...stagedFileNames]).toEqual([]);
});
