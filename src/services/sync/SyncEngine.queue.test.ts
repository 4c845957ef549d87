import { ApiError, CodedError } from '@/api/errors';
import type { SyncChange, SyncPushResponse } from '@/api/schema';
import { buildAttendance, buildEvent, buildMark, buildNote } from '@test/builders';
import { launchStubbedEngine } from '@test/stubbedEngine';
import { buildPushResponse } from '@test/syncResponses';

const NETWORK_ERROR = new CodedError('network', 'offline');

async function respondAsSoleWriter(changes: SyncChange[]): Promise<SyncPushResponse> {
  return { ...buildPushResponse(changes), cursorBefore: 'cursor', cursorAfter: 'after cursor' };
}

describe('a write', () => {
  test('is visible before its storage write has finished', async () => {
    const { host } = await launchStubbedEngine();
    const write = host.engine.saveRows('marks', [buildMark({ value: 11.9 })]);
    expect(host.getRows('marks')).toMatchObject([{ value: 11.9 }]);
    await write;
  });

  test('is reverted as a whole when only some of its rows fit in storage', async () => {
    const { host } = await launchStubbedEngine();
    host.storage.capacity = host.storage.usedLength + 1000;
    const write = host.engine.saveRows('marks', [buildMark(), buildMark(), buildMark()]);
    await expect(write).rejects.toMatchObject({ code: 'save_failed' });
    expect(host.getRows('marks')).toEqual([]);
    expect((await host.launchEngine()).getRows('marks')).toEqual([]);
  });

  test('replaces a never-sent change to the same athlete and event', async () => {
    const { host } = await launchStubbedEngine();
    const { eventId, athleteId } = buildAttendance();
    await host.engine.saveRows('attendance', [buildAttendance({ eventId, athleteId })]);
    await host.engine.saveRows('attendance', [
      buildAttendance({ eventId, athleteId, status: 'late' }),
    ]);
    await host.launchEngine();
    expect(host.engine.state.pendingChanges).toMatchObject([
      { op: 'insert', payload: { status: 'late' } },
    ]);
  });

  test('does not merge the edit of an event into its insert', async () => {
    const { host } = await launchStubbedEngine();
    const event = buildEvent();
    await host.engine.saveRows('events', [event]);
    await host.engine.saveRows('events', [{ ...event, title: 'Hills' }]);
    expect(host.engine.state.pendingChanges).toMatchObject([{ op: 'insert' }, { op: 'update' }]);
  });

  test('that moves a mark to a new event is queued after that event', async () => {
    const { host } = await launchStubbedEngine();
    const [mark, event] = [buildMark(), buildEvent()];
    await host.engine.saveRows('marks', [mark]);
    await host.engine.saveRows('events', [event]);
    await host.engine.saveRows('marks', [{ ...mark, eventId: event.id }]);
    expect(host.engine.state.pendingChanges.map(({ table }) => table)).toEqual([
      'marks',
      'events',
      'marks',
    ]);
  });

  test('that undoes an acknowledged delete is later than it, after a restart with the clock set back', async () => {
    const { host, api } = await launchStubbedEngine();
    const mark = buildMark();
    await host.engine.deleteRows('marks', [mark]);
    await host.syncOrThrow();
    host.clockSkewMs = -60_000;
    await host.launchEngine();
    await host.engine.saveRows('marks', [mark]);
    const deletedAt = api.pushChanges.mock.calls[0]![0][0]!.changedAt;
    expect(Date.parse(host.engine.state.pendingChanges[0]!.changedAt)).toBeGreaterThan(
      Date.parse(deletedAt),
    );
  });

  test('starts a sync after a short delay', async () => {
    const { host } = await launchStubbedEngine();
    await host.engine.saveRows('marks', [buildMark()]);
    host.timer!.callback();
    await new Promise(setImmediate);
    expect(host.engine.state.pendingChanges).toEqual([]);
  });
});

describe('a flush', () => {
  test('sends 2,500 changes in order and in batches of 1,000 after a restart', async () => {
    const { host, api } = await launchStubbedEngine();
    const marks = Array.from({ length: 2500 }, () => buildMark({ eventId: 'meet' }));
    await host.engine.saveRows('marks', marks);
    await (await host.launchEngine()).syncOrThrow();
    const batches = api.pushChanges.mock.calls.map(([changes]) => changes);
    expect(batches.map((batch) => batch.length)).toEqual([1000, 1000, 500]);
    expect(batches.flat().map(({ payload }) => payload.id)).toEqual(marks.map(({ id }) => id));
  });

  test('limits a batch to 1 MB of UTF-8', async () => {
    const { host, api } = await launchStubbedEngine();
    await host.engine.saveRows(
      'notes',
      Array.from({ length: 40 }, () => buildNote({ body: '走'.repeat(10_000) })),
    );
    await host.syncOrThrow();
    expect(api.pushChanges.mock.calls.map(([changes]) => changes.length)).toEqual([32, 8]);
  });

  test.each([
    ['a network error', NETWORK_ERROR],
    ['a 408', new ApiError(408, { code: 'timeout' })],
    ['a 429', new ApiError(429, { code: 'too_many_requests' })],
    ['a 500', new ApiError(500, { code: 'internal' })],
    ['a 403 from a proxy', new ApiError(403, {})],
  ])('keeps its batch and schedules a retry after %s', async (_, error) => {
    const { host, api } = await launchStubbedEngine();
    await host.engine.saveRows('marks', [buildMark()]);
    api.pushChanges.mockRejectedValue(error);
    expect(await host.engine.sync()).toBe(false);
    expect(host.engine.state.pendingChanges).toHaveLength(1);
    expect(host.timer?.delayMs).toBe(2000);
  });

  test('keeps its batch and schedules no retry after a 401', async () => {
    const { host, api } = await launchStubbedEngine();
    await host.engine.saveRows('marks', [buildMark()]);
    api.pushChanges.mockRejectedValue(new ApiError(401, { code: 'session_expired' }));
    await host.engine.sync();
    expect(host.engine.state.pendingChanges).toHaveLength(1);
    expect(host.timer).toBeUndefined();
  });

  test('doubles the retry delay until a sync succeeds', async () => {
    const { host, api } = await launchStubbedEngine();
    const delaysMs = [];
    for (const isReachable of [false, false, false, true, false]) {
      if (!isReachable) api.pullChanges.mockRejectedValueOnce(NETWORK_ERROR);
      await host.engine.sync();
      delaysMs.push(host.timer?.delayMs);
    }
    expect(delaysMs).toEqual([2000, 4000, 8000, undefined, 2000]);
  });

  test('does not send a rejected change again after a restart', async () => {
    const { host, api } = await launchStubbedEngine();
    api.pushChanges.mockImplementation(async (changes) =>
      buildPushResponse(changes, { status: 422, code: 'too_long' }),
    );
    await host.engine.saveRows('notes', [buildNote()]);
    await host.syncOrThrow();
    await (await host.launchEngine()).syncOrThrow();
    expect(api.pushChanges).toHaveBeenCalledTimes(1);
    expect(host.engine.state.failedChanges).toMatchObject([{ failureCode: 'too_long' }]);
  });

  test('drops a change for a deleted athlete', async () => {
    const { host, api } = await launchStubbedEngine();
    api.pushChanges.mockImplementation(async (changes) =>
      buildPushResponse(changes, { status: 409, code: 'athlete_deleted' }),
    );
    await host.engine.saveRows('marks', [buildMark()]);
    await (await host.syncOrThrow()).launchEngine();
    expect(host.engine.state).toMatchObject({ pendingChanges: [], failedChanges: [] });
  });

  test.each([0, 1, 2, 3, 4])(
    'leaves the row visible after a crash at storage write %i',
    async (writeCount) => {
      const event = buildEvent({ startsAt: new Date().toISOString() });
      const { host } = await launchStubbedEngine({ events: [event] });
      await host.engine.saveRows('marks', [buildMark({ eventId: event.id })]);
      host.storage.writesUntilCrash = writeCount;
      await host.engine.sync();
      expect((await host.launchEngine()).getRows('marks')).toHaveLength(1);
    },
  );

  test('stores the cursor of its response and sends no pull', async () => {
    const { host, api } = await launchStubbedEngine();
    api.pushChanges.mockImplementation(respondAsSoleWriter);
    await host.engine.saveRows('marks', [buildMark()]);
    await host.syncOrThrow();
    await (await host.launchEngine()).syncOrThrow();
    expect(api.pullChanges.mock.calls).toEqual([['after cursor']]);
  });

  test('records the time of the sync when it sends no pull', async () => {
    const { host, api } = await launchStubbedEngine();
    api.pushChanges.mockImplementation(respondAsSoleWriter);
    host.clockSkewMs = 60_000;
    const startedAtMs = Date.now() + host.clockSkewMs;
    await host.engine.saveRows('marks', [buildMark()]);
    await (await host.syncOrThrow()).launchEngine();
    expect(host.engine.state.lastSyncedAtMs).toBeGreaterThanOrEqual(startedAtMs);
  });

  test('applies concurrent batches in the order in which the server committed them', async () => {
    const { host, api } = await launchStubbedEngine();
    host.maxBatchChangeCount = 1;
    const [faster, slower] = [buildMark({ isPR: true }), buildMark({ isPR: true })];
    const expectedMarks = [{ ...slower, isPR: false }, faster];
    for (const response of [
      { cursorBefore: 'first', cursorAfter: 'second', rows: { marks: expectedMarks } },
      { cursorBefore: 'cursor', cursorAfter: 'first', rows: { marks: [slower] } },
    ])
      api.pushChanges.mockImplementationOnce(async (changes) => ({
        ...buildPushResponse(changes),
        ...response,
      }));
    await (await host.launchEngine()).engine.saveRows('marks', [faster, slower]);
    expect((await host.syncOrThrow()).getRows('marks')).toEqual(expectedMarks);
  });

  test('keeps only the failed one of its concurrent batches', async () => {
    const { host, api } = await launchStubbedEngine();
    host.maxBatchChangeCount = 1;
    const marks = [buildMark(), buildMark()];
    await (await host.launchEngine()).engine.saveRows('marks', marks);
    api.pushChanges.mockRejectedValueOnce(NETWORK_ERROR);
    await expect(host.syncOrThrow()).rejects.toBe(NETWORK_ERROR);
    expect(host.engine.state.pendingChanges).toMatchObject([{ payload: { id: marks[0]!.id } }]);
  });

  test('is shared by simultaneous requests', async () => {
    const { host, api } = await launchStubbedEngine();
    await Promise.all([host.engine.sync(), host.engine.sync(), host.engine.sync()]);
    expect(api.pullChanges).toHaveBeenCalledTimes(1);
  });
});
