import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { sendSlotEdits } from '@/api/signups';
import { OfflineBanner } from '@/components/OfflineBanner';
import { SessionContext } from '@/hooks/useSession';
import type { AnnotationChange } from '@/lib/film/clips';
import { INITIAL_SYNC_STATE, type PendingChange } from '@/lib/sync/types';
import type { PendingUpload } from '@/lib/uploads';
import { enqueueSlotEdits, startSlotEditQueue } from '@/services/slotEditQueue';
import { syncNow } from '@/services/syncedData';
import { discardUpload, retryUpload, skipUploadBackoff } from '@/services/uploads/uploads';
import { useAnnotationStore } from '@/stores/annotationStore';
import { useSlotEditStore } from '@/stores/slotEditStore';
import { useSyncStore } from '@/stores/syncStore';
import { useUploadStore } from '@/stores/uploadStore';
import { buildAttendance, buildSession } from '@test/builders';
import { installMemoryServices } from '@test/memoryServices';
import { renderScreen } from '@test/renderScreen';

import { SyncStatusScreen } from './SyncStatusScreen';

jest.mock('@/api/signups');
jest.mock('@/services/syncedData');
jest.mock('@/services/uploads/uploads');

const SESSION = buildSession();
const SLOT_EDITS = {
  eventId: 'meet',
  edits: { savedSlots: [{ id: 'slot', label: 'Tent' }], removedSlotIds: [] },
};
const CLIP_UPLOAD: PendingUpload = {
  id: 'clip',
  target: { type: 'clip', title: 'Takeoff' },
  files: [],
  createdAt: '2026-05-12T21:30:00.000Z',
  errorCode: null,
};
const REFUSED_UPLOAD = { ...CLIP_UPLOAD, errorCode: 'video_too_long' };
const ANNOTATION_CHANGE: AnnotationChange = {
  clientId: 'insertion',
  op: 'insert',
  clipId: CLIP_UPLOAD.id,
  annotation: { id: 'arrow', atMs: 0, shape: 'arrow', color: '#FFFFFF', points: [] },
};

async function renderWithBanner() {
  renderScreen(() => (
    <SessionContext value={SESSION}>
      <OfflineBanner />
      <SyncStatusScreen />
    </SessionContext>
  ));
  await act(async () => undefined);
}

async function discardAndConfirm() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' })[0]!);
  const sheet = within(screen.getByLabelText('Discard this change?'));
  await act(async () => fireEvent.press(sheet.getByRole('button', { name: 'Discard' })));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  installMemoryServices();
  onlineManager.setOnline(false);
  useSyncStore.setState({ ...INITIAL_SYNC_STATE, loadedScope: 'all' });
  useSlotEditStore.setState({ queue: [] });
  useUploadStore.setState({ uploads: [] });
  useAnnotationStore.setState({ changes: [] });
});

afterEach(() => jest.useRealTimers());

test('the banner and the summary count the changes of all four queues', async () => {
  const payload = buildAttendance();
  const { changedAt } = payload;
  useSyncStore.setState({
    pendingChanges: [{ clientId: 'tap', table: 'attendance', payload, changedAt } as PendingChange],
  });
  useSlotEditStore.setState({ queue: [SLOT_EDITS] });
  useUploadStore.setState({ uploads: [CLIP_UPLOAD] });
  useAnnotationStore.setState({ changes: [ANNOTATION_CHANGE] });

  await renderWithBanner();

  expect(screen.getByText('Offline · 4 changes waiting')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '4 changes waiting' })).toBeOnTheScreen();
});

test('several changes of one drawing count once', async () => {
  const deletion: AnnotationChange = { ...ANNOTATION_CHANGE, clientId: 'deletion', op: 'delete' };
  useAnnotationStore.setState({ changes: [ANNOTATION_CHANGE, deletion] });
  await renderWithBanner();
  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
});

test('a drawing is listed under the title of its unsent clip', async () => {
  useUploadStore.setState({ uploads: [CLIP_UPLOAD] });
  useAnnotationStore.setState({ changes: [ANNOTATION_CHANGE] });
  await renderWithBanner();
  expect(screen.getByText('Takeoff · Arrow')).toBeOnTheScreen();
});

test('the banner reports a refused upload while the phone is online', async () => {
  onlineManager.setOnline(true);
  useUploadStore.setState({ uploads: [REFUSED_UPLOAD] });
  await renderWithBanner();
  expect(screen.getByTestId('offline-banner')).toHaveTextContent(/1 change failed/);
});

test('Sync now ends the backoff of a waiting upload', async () => {
  jest.mocked(syncNow).mockResolvedValue(true);
  useUploadStore.setState({ uploads: [CLIP_UPLOAD] });
  await renderWithBanner();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Sync now' })));
  expect(skipUploadBackoff).toHaveBeenCalledTimes(1);
});

test('Retry sends a refused upload again', async () => {
  useUploadStore.setState({ uploads: [REFUSED_UPLOAD] });
  await renderWithBanner();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));
  expect(retryUpload).toHaveBeenCalledWith(REFUSED_UPLOAD.id);
});

test('Discard removes a refused upload', async () => {
  useUploadStore.setState({ uploads: [REFUSED_UPLOAD] });
  await renderWithBanner();
  await discardAndConfirm();
  expect(discardUpload).toHaveBeenCalledWith(REFUSED_UPLOAD.id);
});

test('a refused slot edit that was discarded is gone after a restart', async () => {
  jest.mocked(sendSlotEdits).mockRejectedValue(new ApiError(422, { code: 'too_many_slots' }));
  let stopQueue = startSlotEditQueue(SESSION);
  await enqueueSlotEdits([SLOT_EDITS]);
  await jest.advanceTimersByTimeAsync(0);
  await renderWithBanner();

  await discardAndConfirm();
  await act(async () => {
    stopQueue();
    stopQueue = startSlotEditQueue(SESSION);
    await jest.advanceTimersByTimeAsync(0);
  });

  expect(screen.getByRole('heading', { name: 'Nothing waiting' })).toBeOnTheScreen();
  act(stopQueue);
});

test('Retry all does not publish a post that the camera interrupted', async () => {
  const target = { type: 'post', body: 'Relay', isAnnouncement: false } as const;
  const interruptedPost = { ...CLIP_UPLOAD, id: 'post', target, errorCode: 'post_interrupted' };
  useUploadStore.setState({ uploads: [REFUSED_UPLOAD, interruptedPost] });
  jest.mocked(retryUpload).mockClear();
  await renderWithBanner();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry all' })));

  expect(jest.mocked(retryUpload).mock.calls).toEqual([[REFUSED_UPLOAD.id]]);
});
