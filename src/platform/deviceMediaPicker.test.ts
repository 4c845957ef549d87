import { Directory, File } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';

import { deviceMediaPicker } from './deviceMediaPicker';
import { measureVideo } from './deviceVideoReader';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: class {}, Paths: {} }));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn() }));
jest.mock('./deviceVideoReader', () => ({ measureVideo: jest.fn() }));

const LAUNCHED_AT_MS = 1000;
const RECORDING = { uri: 'file:///ImagePicker/recording.mp4', size: 300, lastModified: 2000 };
const MEASUREMENTS = { width: 1920, height: 1080, durationMs: 4000 };

function recoverFromCache(files: Partial<File>[]) {
  const list = () => files.map((file) => Object.assign(new File(), file));
  jest.mocked(Directory).mockReturnValue({ exists: true, list } as unknown as Directory);
  return deviceMediaPicker.recoverCameraFiles(LAUNCHED_AT_MS);
}

beforeEach(() => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);
  jest.mocked(measureVideo).mockResolvedValue(MEASUREMENTS);
});

test('the result that the library kept for a destroyed activity is recovered', async () => {
  const asset = { uri: 'file:///copy.mp4', type: 'video', width: 4, height: 3 } as const;
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await recoverFromCache([RECORDING])).toMatchObject([{ uri: asset.uri, kind: 'video' }]);
});

test('the camera’s output file is recovered after the process was killed', async () => {
  expect(await recoverFromCache([RECORDING])).toEqual([
    { uri: RECORDING.uri, kind: 'video', byteCount: 300, ...MEASUREMENTS },
  ]);
});

test('a recording that the player cannot measure is still recovered', async () => {
  jest.mocked(measureVideo).mockRejectedValue(new Error('The video did not load'));

  expect(await recoverFromCache([RECORDING])).toMatchObject([{ uri: RECORDING.uri, width: 0 }]);
});

test.each([
  ['the empty output of a cancelled camera', { size: 0 }],
  ['a file that was picked before the launch', { lastModified: 500 }],
])('%s is not recovered', async (_name, fields) => {
  expect(await recoverFromCache([{ ...RECORDING, ...fields }])).toEqual([]);
});
