import type { LocalMedia } from '@/lib/media';
import type { UploadTarget } from '@/lib/uploads';
import type { MediaPicker } from '@/platform/mediaTypes';
import { useUploadStore } from '@/stores/uploadStore';
import { buildSession } from '@test/builders';
import { createMemoryMediaFiles, installMemoryServices } from '@test/memoryServices';

import { pickDraftMedia, startUploadQueue } from './uploads';

const CLIP: UploadTarget = { type: 'clip', title: 'Clip 4:35 PM', athleteId: 'maya' };
const POST: UploadTarget = { type: 'post', body: 'Relay', isAnnouncement: true };
const RECORDING = {
  uri: 'file:///picker/recording.mp4',
  kind: 'video',
  byteCount: 300,
} as LocalMedia;
const SESSION = buildSession();

const pickMediaMock: jest.MockedFunction<MediaPicker['pickMedia']> = jest.fn();
let pickerFiles: LocalMedia[];
let services: ReturnType<typeof installMemoryServices>;
let stopQueue = () => {};

async function launchApp() {
  stopQueue();
  stopQueue = startUploadQueue(SESSION);
  await jest.advanceTimersByTimeAsync(0);
  return useUploadStore.getState().uploads;
}

/** Opens a camera that saves `savedFiles`. Unless a test says otherwise, it never returns. */
async function launchCamera(target: UploadTarget, savedFiles: LocalMedia[]) {
  void pickDraftMedia({ target, files: [] }, { source: 'camera', kinds: ['video'] });
  await jest.advanceTimersByTimeAsync(0);
  pickerFiles = savedFiles;
}

beforeEach(async () => {
  jest.useFakeTimers();
  pickMediaMock.mockReset().mockReturnValue(new Promise(() => {}));
  services = installMemoryServices({
    mediaPicker: {
      requestPermission: async () => true,
      pickMedia: pickMediaMock,
      recoverCameraFiles: async () => pickerFiles,
    },
    mediaFiles: {
      ...createMemoryMediaFiles(),
      clearPickerCache: async () => void (pickerFiles = []),
    },
  });
  await launchApp();
});

afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

test('a recording that outlived the app becomes one clip', async () => {
  await launchCamera(CLIP, [RECORDING]);
  await launchApp();

  expect(await launchApp()).toMatchObject([
    { target: CLIP, files: [{ byteCount: 300 }], errorCode: null },
  ]);
});

test('a recovered post keeps its text and is not published', async () => {
  await launchCamera(POST, []);

  expect(await launchApp()).toMatchObject([{ target: POST, errorCode: 'post_interrupted' }]);
});

test('a camera that saved nothing adds no clip', async () => {
  await launchCamera(CLIP, []);

  expect(await launchApp()).toEqual([]);
});

test('a recording that the camera returned is not recovered', async () => {
  pickMediaMock.mockResolvedValue([RECORDING]);
  await launchCamera(CLIP, [RECORDING]);

  expect(await launchApp()).toEqual([]);
});

test('a recording that could not be staged is kept for the next launch', async () => {
  await launchCamera(CLIP, [RECORDING]);
  jest.spyOn(services.mediaFiles, 'stageFile').mockRejectedValueOnce(new Error('The disk is full'));
  expect(await launchApp()).toEqual([]);

  expect(await launchApp()).toMatchObject([{ target: CLIP }]);
});

test('a second camera launch first recovers the recording of one that never returned', async () => {
  await launchCamera(CLIP, [RECORDING]);

  await launchCamera(POST, []);

  expect(useUploadStore.getState().uploads).toMatchObject([{ target: CLIP }]);
});
