import { createWatch, startWatch } from '@/lib/stopwatch/watch';
import { readWatches, writeWatches } from '@/repositories/stopwatchRepository';
import { addWatch, useStopwatchStore } from '@/stores/stopwatchStore';
import { installMemoryServices } from '@test/memoryServices';

import { startStopwatchPersistence } from './stopwatchPersistence';

const owner = { club: { id: 'club' }, user: { id: 'coach' } };
const runningWatch = startWatch(createWatch('watch', 'reps'), 0);

let keyValueStore;
let stopPersistence;

async function launchApp() {
  stopPersistence = startStopwatchPersistence(owner);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  ({ keyValueStore } = installMemoryServices());
});
afterEach(() => stopPersistence());

test('stores an action at once', async () => {
  await launchApp();
  addWatch(runningWatch);
  expect(await readWatches(owner)).toEqual([runningWatch]);
});

test('stores a running watch every second', async () => {
  await launchApp();
  addWatch(runningWatch);
  const setItem = jest.spyOn(keyValueStore, 'setItem');
  await jest.advanceTimersByTimeAsync(3000);
  expect(setItem).toHaveBeenCalledTimes(3);
});

test('repeats a failed write within a second', async () => {
  await launchApp();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  addWatch(runningWatch);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await readWatches(owner)).toEqual([runningWatch]);
});

test('restores the watches after a failed first read', async () => {
  await writeWatches(owner, [runningWatch]);
  jest.spyOn(keyValueStore, 'getItem').mockRejectedValueOnce(new Error('storage busy'));
  await launchApp();
  await jest.advanceTimersByTimeAsync(1000);
  expect(useStopwatchStore.getState().watches).toEqual([runningWatch]);
});

test('keeps the stored watches at sign-out', async () => {
  await launchApp();
  addWatch(runningWatch);
  stopPersistence();
  expect(await readWatches(owner)).toEqual([runningWatch]);
});
