import type { LocalMedia } from '@/lib/media';
import type { MessageDraft } from '@/lib/messageDraft';
import { createWatch, type Watch } from '@/lib/stopwatch/watch';
import { getDraftKey, writeDraft } from '@/repositories/messageDraftRepository';
import { readWatches, writeWatches } from '@/repositories/stopwatchRepository';
import { createUpload, readUploads } from '@/repositories/uploadRepository';
import { useStopwatchStore } from '@/stores/stopwatchStore';
import { installMemoryServices } from '@test/memoryServices';

import { eraseLocalChildData } from './childErasure';

const OWNER = { club: { id: 'club' }, user: { id: 'coach' } };
const VIDEO: LocalMedia = {
  uri: 'file:///picked.mov',
  kind: 'video',
  width: 4,
  height: 3,
  durationMs: 1000,
  byteCount: 300,
};
const REPS_WATCH: Watch = {
  ...createWatch('reps', 'reps'),
  athleteIds: ['child', 'teammate'],
  laps: [
    { ms: 30_000, rep: 1, athleteId: 'child' },
    { ms: 31_000, rep: 1, athleteId: 'teammate' },
  ],
};
const ERASED_REPS_WATCH = { ...REPS_WATCH, athleteIds: ['teammate'], laps: [REPS_WATCH.laps[1]] };

let services: ReturnType<typeof installMemoryServices>;

function buildDraft(recipientId: string): MessageDraft {
  return { id: 'draft', audience: 'direct', recipientId, body: 'Good start', poll: null };
}

beforeEach(() => {
  services = installMemoryServices();
  useStopwatchStore.setState(useStopwatchStore.getInitialState());
});

test('removes only the drafts to the child', async () => {
  await writeDraft(getDraftKey(OWNER, 'child'), buildDraft('child'));
  await writeDraft(getDraftKey(OWNER), buildDraft('child'));
  await writeDraft(getDraftKey(OWNER, 'teammate'), buildDraft('teammate'));
  await eraseLocalChildData(OWNER, ['child'], true);
  expect(await services.keyValueStore.listKeys()).toEqual([getDraftKey(OWNER, 'teammate')]);
});

test('removes the child from an open watch', async () => {
  useStopwatchStore.setState({ isLoaded: true, watches: [REPS_WATCH] });
  await eraseLocalChildData(OWNER, ['child'], true);
  expect(useStopwatchStore.getState().watches).toEqual([ERASED_REPS_WATCH]);
});

test('removes the child from the stored watch of an inactive session', async () => {
  useStopwatchStore.setState({ isLoaded: true });
  await writeWatches(OWNER, [REPS_WATCH]);
  await eraseLocalChildData(OWNER, ['child'], false);
  expect(await readWatches(OWNER)).toEqual([ERASED_REPS_WATCH]);
});

test("leaves the child's relay leg without a runner", async () => {
  const relay = createWatch('relay', 'relay');
  const lap = { ms: 12_000, leg: 1 };
  await writeWatches(OWNER, [
    { ...relay, athleteIdsByLeg: { 1: 'child' }, laps: [{ ...lap, athleteId: 'child' }] },
  ]);
  await eraseLocalChildData(OWNER, ['child'], false);
  expect(await readWatches(OWNER)).toEqual([{ ...relay, laps: [lap] }]);
});

test("deletes only the child's queued clip, with its staged video", async () => {
  const queueClip = (athleteId: string) =>
    createUpload(OWNER, { type: 'clip', title: 'Start', athleteId }, [VIDEO]);
  const childUpload = await queueClip('child');
  const teammateUpload = await queueClip('teammate');
  await eraseLocalChildData(OWNER, ['child'], false);
  expect(await readUploads(OWNER)).toEqual([teammateUpload]);
  expect(await services.mediaFiles.findStagedUri(childUpload.files[0]!.fileName)).toBeNull();
});

test('erases the last shared export', async () => {
  const clearSharedFiles = jest.spyOn(services.fileSharer, 'clearSharedFiles');
  await eraseLocalChildData(OWNER, ['child'], true);
  expect(clearSharedFiles).toHaveBeenCalledTimes(1);
});
