import { sendAnnotationChange } from '@/api/clips';
import { ApiError, CodedError } from '@/api/errors';
import { fetchCapacity } from '@/api/renders';
import type { AnnotationChange } from '@/lib/film/clips';
import { readAnnotationChanges } from '@/repositories/annotationRepository';
import { writeUpload } from '@/repositories/uploadRepository';
import { useAnnotationStore } from '@/stores/annotationStore';
import { buildSession } from '@test/builders';
import { installMemoryServices } from '@test/memoryServices';

import { AnnotationQueue } from './AnnotationQueue';

jest.mock('@/api/clips');
jest.mock('@/api/renders');

const session = buildSession();
const sendChange = jest.mocked(sendAnnotationChange);
const ACCESS_DENIED = new ApiError(403, { code: 'access_denied' });
let queue: AnnotationQueue;

function buildChange(clientId: string, clipId = 'clip'): AnnotationChange {
  const points = [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
  ];
  return {
    clientId,
    op: 'insert',
    clipId,
    annotation: { id: clientId, atMs: 0, shape: 'line', color: '#FFFFFF', points },
  };
}

beforeEach(() => {
  installMemoryServices();
  sendChange.mockReset().mockResolvedValue();
  jest.mocked(fetchCapacity).mockResolvedValue({ renderSlots: 1, runningCount: 0, queuedCount: 0 });
  queue = new AnnotationQueue(session);
});
afterEach(() => queue.stopSending());

test('changes made offline are sent in order after a restart', async () => {
  const changes = [buildChange('first'), buildChange('second')];
  sendChange.mockRejectedValue(new CodedError('network', 'offline'));
  for (const change of changes) await queue.addChange(change);
  await expect(queue.flushChanges()).rejects.toThrow('offline');
  queue.stopSending();

  sendChange.mockReset().mockResolvedValue();
  queue = new AnnotationQueue(session);
  await queue.restoreChanges();
  await queue.flushChanges();
  expect(sendChange.mock.calls.flat()).toEqual(changes);
  expect(await readAnnotationChanges(session)).toEqual([]);
});

test('a change waits for its clip’s upload without blocking other clips', async () => {
  await writeUpload(session, {
    id: 'local',
    target: { type: 'clip', title: 'Takeoff' },
    files: [],
    createdAt: '2027-05-08T16:00:00Z',
    errorCode: null,
  });
  await queue.addChange(buildChange('waiting', 'local'));
  await queue.addChange(buildChange('sent'));
  await queue.flushChanges();
  expect(await readAnnotationChanges(session)).toEqual([buildChange('waiting', 'local')]);
});

test('a change to a deleted clip is dropped', async () => {
  sendChange.mockRejectedValue(ACCESS_DENIED);
  await queue.addChange(buildChange('dropped'));
  await queue.flushChanges();
  expect(await readAnnotationChanges(session)).toEqual([]);
});

test('a change is kept while clips are hidden from the coach', async () => {
  sendChange.mockRejectedValue(ACCESS_DENIED);
  jest.mocked(fetchCapacity).mockRejectedValue(ACCESS_DENIED);
  await queue.addChange(buildChange('kept'));
  await expect(queue.flushChanges()).rejects.toBe(ACCESS_DENIED);
  expect(await readAnnotationChanges(session)).toHaveLength(1);
});

test('a change that cannot be stored is not shown', async () => {
  jest
    .spyOn(installMemoryServices().keyValueStore, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await expect(queue.addChange(buildChange('lost'))).rejects.toThrow('disk full');
  expect(useAnnotationStore.getState().changes).toEqual([]);
});
