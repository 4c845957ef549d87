import { CodedError } from '@/api/errors';
import { buildAttendance, buildClub, buildEvent, buildMark, buildMember } from '@test/builders';
import { launchStubbedEngine } from '@test/stubbedEngine';
import { buildPullResponse, buildPushResponse } from '@test/syncResponses';

function buildMeetMarks(markCount: number) {
  return Array.from({ length: markCount }, () => buildMark({ eventId: 'meet' }));
}

test("a launch loads the roster and today's records before the history", async () => {
  const event = buildEvent({ startsAt: new Date().toISOString() });
  const attendance = [buildAttendance({ eventId: event.id }), buildAttendance()];
  const { host, api } = await launchStubbedEngine({
    members: [buildMember()],
    events: [event],
    attendance,
  });
  api.pullChanges.mockRejectedValue(new CodedError('network', 'offline'));

  await host.launchEngine();
  expect(host.getRows('members')).toHaveLength(1);
  expect(host.getRows('attendance')).toEqual([attendance[0]]);

  await host.engine.sync();
  expect(host.getRows('attendance')).toEqual(attendance);
  expect(host.engine.state.loadedScope).toBe('all');
});

test('20,000 marks of one event are stored in values below 2 MB', async () => {
  const { host, api } = await launchStubbedEngine({ marks: buildMeetMarks(20_000) });
  const byteCounts = [...host.storage.entries.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);

  await (await host.launchEngine()).syncOrThrow();
  expect(api.pullChanges.mock.calls).toEqual([['cursor']]);
  expect(host.getRows('marks')).toHaveLength(20_000);
});

test.each([0, 1, 2, 3, 4])(
  'no row of a chunked event is lost in a crash at storage write %i',
  async (writeCount) => {
    const marks = buildMeetMarks(3000);
    const { host, api } = await launchStubbedEngine({ marks });
    const tombstones = marks.slice(0, 100).map(({ id }) => ({ table: 'marks' as const, id }));
    api.pullChanges.mockResolvedValueOnce(buildPullResponse({ tombstones }));
    host.storage.writesUntilCrash = writeCount;
    await host.engine.sync();

    await (await host.launchEngine()).syncOrThrow();
    const storedIds = new Set(host.getRows('marks').map(({ id }) => id));
    expect(marks.slice(100).filter(({ id }) => !storedIds.has(id))).toEqual([]);
  },
);

test('an unreadable value is repaired by a full pull', async () => {
  const marks = buildMeetMarks(1);
  const { host } = await launchStubbedEngine({ marks });
  const key = [...host.storage.entries.keys()].find((candidate) => candidate.includes(':marks:'))!;
  await host.storage.setItem(key, '[{"id":');
  await (await host.launchEngine()).syncOrThrow();
  expect(host.getRows('marks')).toEqual(marks);
});

test('a write to full storage evicts the cursor and the records, and keeps the roster', async () => {
  const { host, api } = await launchStubbedEngine({
    members: [buildMember()],
    marks: buildMeetMarks(20),
  });
  host.storage.capacity = host.storage.usedLength;
  await host.engine.saveRows('attendance', [buildAttendance()]);
  expect(host.engine.state.isStorageFull).toBe(true);

  await host.launchEngine();
  expect(host.getRows('members')).toHaveLength(1);
  expect(host.engine.state.pendingChanges).toHaveLength(1);
  await host.syncOrThrow();
  expect(api.pullChanges.mock.calls).toEqual([[undefined]]);
});

test('the queue drains when no write fits in storage', async () => {
  const { host } = await launchStubbedEngine();
  await host.engine.saveRows('marks', [buildMark()]);
  host.storage.capacity = 0;
  await host.syncOrThrow();
  expect(host.engine.state.pendingChanges).toEqual([]);
  expect(host.getRows('marks')).toHaveLength(1);
});

test('an interrupted reset shows the old rows, and resumes at the page that failed', async () => {
  const [oldMarks, newMarks] = [buildMeetMarks(1), buildMeetMarks(1)];
  const { host, api } = await launchStubbedEngine({ marks: oldMarks });
  api.pullChanges
    .mockResolvedValueOnce(
      buildPullResponse({
        reset: true,
        hasMore: true,
        cursor: 'page 2',
        rows: { club: buildClub(), marks: newMarks },
      }),
    )
    .mockRejectedValueOnce(new CodedError('network', 'offline'));

  await host.engine.sync();
  expect(host.getRows('marks')).toEqual(oldMarks);

  await host.syncOrThrow();
  expect(api.pullChanges).toHaveBeenLastCalledWith('page 2');
  expect(host.getRows('marks')).toEqual(newMarks);
});

test('a reset erases the rows that it omits from storage, and clears the other caches', async () => {
  const mark = buildMark();
  const { host, api } = await launchStubbedEngine({ marks: [mark] });
  api.pullChanges.mockResolvedValueOnce(
    buildPullResponse({ reset: true, rows: { club: buildClub() } }),
  );
  await host.syncOrThrow();
  expect([...host.storage.entries.values()].join()).not.toContain(mark.id);
  expect(host.revocationCount).toBe(1);
});

test("a member's tombstone drops that member's failed changes and clears the other caches", async () => {
  const member = buildMember();
  const { host, api } = await launchStubbedEngine({ members: [member] });
  await host.engine.saveRows('marks', [buildMark({ athleteId: member.id })]);
  api.pushChanges.mockImplementation(async (changes) =>
    buildPushResponse(changes, { status: 403, code: 'access_denied' }),
  );
  api.pullChanges.mockResolvedValueOnce(
    buildPullResponse({
      tombstones: [{ table: 'members', id: member.id, changedAt: new Date().toISOString() }],
    }),
  );
  await host.syncOrThrow();
  expect([...host.storage.entries.values()].join()).not.toContain(member.id);
  expect(host.revocationCount).toBe(1);
});

test('a pull that repeats the stored rows keeps the identity of the tables', async () => {
  const mark = buildMark();
  const { host, api } = await launchStubbedEngine({ marks: [mark] });
  const { tables } = host.engine.state;
  api.pullChanges.mockResolvedValueOnce(buildPullResponse({ rows: { marks: [{ ...mark }] } }));
  await host.syncOrThrow();
  expect(host.engine.state.tables).toBe(tables);
});

test('a response that arrives after stop is not stored', async () => {
  const { host, api } = await launchStubbedEngine();
  const expectedEntries = new Map(host.storage.entries);
  api.pullChanges.mockImplementationOnce(async () => {
    await host.engine.stop();
    return buildPullResponse({ rows: { marks: [buildMark()] } });
  });
  await host.engine.sync();
  expect(host.storage.entries).toEqual(expectedEntries);
});
