import { ApiError, CodedError } from '@/api/errors';
import { sendSlotEdits } from '@/api/signups';
import { INITIAL_SYNC_STATE, type PendingChange } from '@/lib/sync/types';
import { useSlotEditStore } from '@/stores/slotEditStore';
import { useSyncStore } from '@/stores/syncStore';
import { buildEvent, buildSession } from '@test/builders';
import { installMemoryServices } from '@test/memoryServices';

import { enqueueSlotEdits, retrySlotEdits, startSlotEditQueue } from './slotEditQueue';

jest.mock('@/api/signups');

const session = buildSession();
const event = buildEvent();
const sendMock = jest.mocked(sendSlotEdits);
let stopQueue: () => void;

function buildEdits(...labels: string[]) {
  return { savedSlots: labels.map((label) => ({ id: label, label })), removedSlotIds: [] };
}

async function addSlot(label: string) {
  await enqueueSlotEdits([{ eventId: event.id, edits: buildEdits(label) }]);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  installMemoryServices();
  sendMock.mockReset().mockResolvedValue([]);
  useSyncStore.setState({ ...INITIAL_SYNC_STATE, loadedScope: 'all' });
  stopQueue = startSlotEditQueue(session);
});

afterEach(() => stopQueue());

test('holds the slots of a new event until that event has synced', async () => {
  useSyncStore.setState({
    pendingChanges: [{ table: 'events', op: 'insert', payload: event } as PendingChange],
  });
  await addSlot('Tent');
  expect(sendMock).not.toHaveBeenCalled();

  useSyncStore.setState({ pendingChanges: [], lastSyncedAtMs: 1 });
  await jest.advanceTimersByTimeAsync(0);

  expect(sendMock.mock.calls).toEqual([[event.id, buildEdits('Tent')]]);
});

test('retries after a network error', async () => {
  await jest.advanceTimersByTimeAsync(0);
  sendMock.mockRejectedValueOnce(new CodedError('network', 'No response'));
  await addSlot('Tent');
  expect(useSlotEditStore.getState().queue).toHaveLength(1);

  await jest.runOnlyPendingTimersAsync();

  expect(useSlotEditStore.getState().queue).toEqual([]);
});

test('sends an edit that was made during a request', async () => {
  sendMock.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve([]), 100)),
  );
  await addSlot('Tent');
  await addSlot('Snacks');

  await jest.advanceTimersByTimeAsync(100);

  expect(sendMock).toHaveBeenLastCalledWith(event.id, buildEdits('Tent', 'Snacks'));
});

test('keeps refused edits with their reason and does not send them again', async () => {
  sendMock.mockRejectedValue(new ApiError(422, { code: 'too_many_slots' }));
  await addSlot('Tent');

  useSyncStore.setState({ lastSyncedAtMs: 1 });
  await jest.runOnlyPendingTimersAsync();

  expect(useSlotEditStore.getState().queue).toMatchObject([{ failureCode: 'too_many_slots' }]);
  expect(sendMock).toHaveBeenCalledTimes(1);
});

test('sends refused edits again on a retry', async () => {
  sendMock.mockRejectedValueOnce(new ApiError(403, { code: 'access_denied' }));
  await addSlot('Tent');

  await retrySlotEdits([event.id]);
  await jest.advanceTimersByTimeAsync(0);

  expect(sendMock).toHaveBeenNthCalledWith(2, event.id, buildEdits('Tent'));
  expect(useSlotEditStore.getState().queue).toEqual([]);
});
