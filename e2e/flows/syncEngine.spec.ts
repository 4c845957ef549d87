import { createClub, openApiSession } from '../support/club';
import { dropResponse, forwardRequest, SimulatedPhone } from '../support/sync/SimulatedPhone';
import { expect, test } from '../support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

async function setUpPhones() {
  const club = await createClub('demo');
  const coach = await SimulatedPhone.signIn(await openApiSession(club, 'coach'));
  const admin = await SimulatedPhone.signIn(await openApiSession(club, 'admin'));
  return {
    coach,
    admin,
    /** The practice that `coach` has started and not synced. */
    eventId: await coach.startPractice(),
    /** Signs in on a new phone, which therefore holds exactly the server's rows. */
    pullServerRows: () => SimulatedPhone.signIn(admin.session),
  };
}

for (const arrivalOrder of [
  ['coach', 'admin'],
  ['admin', 'coach'],
] as const) {
  test(`two offline coaches converge on one practice when the ${arrivalOrder[0]} syncs first`, async () => {
    const phones = await setUpPhones();
    const { coach, admin, eventId } = phones;
    const expectedEventCount = coach.getRows('events').length;
    await coach.recordStatus(eventId, 0, 'absent');
    await coach.recordStatus(eventId, 1, 'absent');
    admin.clockSkewMs = 10_000;
    await admin.startPractice();
    await admin.recordStatus(eventId, 0, 'late');
    await admin.recordStatus(eventId, 1, 'present', true);
    await admin.recordStatus(eventId, 2, 'present', true);

    for (const role of [...arrivalOrder, ...arrivalOrder]) await phones[role].syncOrThrow();

    for (const phone of [coach, admin]) {
      expect(phone.getRows('events')).toHaveLength(expectedEventCount);
      expect(phone.listStatuses(eventId)).toEqual(['late', 'absent', 'present']);
    }
  });
}

test('a batch that is delivered twice is stored once', async () => {
  const { coach, eventId, pullServerRows } = await setUpPhones();
  await coach.engine.saveRows('marks', coach.buildMarks(eventId, 3));
  coach.interceptor = async (sendRequest) => (await Promise.all([sendRequest(), sendRequest()]))[1];

  await coach.syncOrThrow();

  expect((await pullServerRows()).engine.state.tables.marks.get(eventId)).toHaveLength(3);
});

test('a batch whose reply was lost does not undo a later edit when it is sent again', async () => {
  const { coach, admin, eventId } = await setUpPhones();
  coach.clockSkewMs = DAY_MS;
  await coach.recordStatus(eventId, 0, 'absent');
  coach.interceptor = dropResponse;
  expect(await coach.engine.sync()).toBe(false);
  expect((await admin.syncOrThrow()).listStatuses(eventId)).toEqual(['absent']);
  await admin.recordStatus(eventId, 0, 'late');
  await admin.syncOrThrow();

  coach.interceptor = forwardRequest;
  await (await coach.launchEngine()).syncOrThrow();

  expect(coach.listStatuses(eventId)).toEqual(['late']);
  expect(coach.engine.state.pendingChanges).toEqual([]);
});

test('an edit made during a flush stays visible and is sent by the next one', async () => {
  const { coach, eventId, pullServerRows } = await setUpPhones();
  await coach.recordStatus(eventId, 0, 'absent');
  coach.interceptor = async (sendRequest) => {
    coach.interceptor = forwardRequest;
    await coach.recordStatus(eventId, 0, 'late');
    return sendRequest();
  };

  await coach.syncOrThrow();
  expect(coach.listStatuses(eventId)).toEqual(['late']);
  expect(coach.engine.state.pendingChanges).toHaveLength(1);

  await coach.syncOrThrow();
  expect((await pullServerRows()).listStatuses(eventId)).toEqual(['late']);
});

test('an edit beats the row that its author saw after the clock was set back', async () => {
  const { coach, admin, eventId } = await setUpPhones();
  await coach.recordStatus(eventId, 0, 'absent');
  await coach.syncOrThrow();
  await admin.syncOrThrow();

  admin.clockSkewMs = -365 * DAY_MS;
  await admin.recordStatus(eventId, 0, 'late');

  expect((await admin.syncOrThrow()).listStatuses(eventId)).toEqual(['late']);
});

test('a status beats the clear that its author saw, after a restart with the clock behind', async () => {
  const { coach, admin, eventId } = await setUpPhones();
  await coach.recordStatus(eventId, 0, 'absent');
  await coach.syncOrThrow();
  coach.clockSkewMs = 50_000;
  await coach.engine.deleteRows('attendance', coach.engine.state.tables.attendance.get(eventId)!);
  await coach.syncOrThrow();
  await admin.syncOrThrow();

  admin.clockSkewMs = -DAY_MS;
  await admin.launchEngine();
  await admin.recordStatus(eventId, 0, 'late');

  expect((await admin.syncOrThrow()).listStatuses(eventId)).toEqual(['late']);
});

test('the later of two offline edits wins on a phone whose clock is a day behind', async () => {
  const { coach, admin, eventId } = await setUpPhones();
  await coach.syncOrThrow();
  admin.clockSkewMs = -DAY_MS;
  await (await admin.syncOrThrow()).launchEngine();

  await coach.recordStatus(eventId, 0, 'absent');
  admin.clockSkewMs += 10_000;
  await admin.recordStatus(eventId, 0, 'late');
  await admin.syncOrThrow();

  expect((await coach.syncOrThrow()).listStatuses(eventId)).toEqual(['late']);
});

test('changes made with a refused token are sent after the next sign-in', async () => {
  const { coach, eventId, pullServerRows } = await setUpPhones();
  const validSession = coach.session;
  coach.session = { ...validSession, token: 'expired' };
  await coach.launchEngine();
  await coach.recordStatus(eventId, 0, 'late');
  await expect(coach.syncOrThrow()).rejects.toMatchObject({ status: 401 });

  coach.session = validSession;
  await (await coach.launchEngine()).syncOrThrow();

  expect((await pullServerRows()).listStatuses(eventId)).toEqual(['late']);
});

test('one invalid mark among 500 fails alone', async () => {
  const { coach, eventId, pullServerRows } = await setUpPhones();
  const marks = coach.buildMarks(eventId, 500);
  marks[250]!.value = -1;
  await coach.engine.saveRows('marks', marks);

  await coach.syncOrThrow();

  expect(coach.engine.state).toMatchObject({
    pendingChanges: [],
    failedChanges: [{ failureCode: 'value_out_of_range', payload: { id: marks[250]!.id } }],
  });
  expect((await pullServerRows()).engine.state.tables.marks.get(eventId)).toHaveLength(499);
});

test('concurrent batches leave the phone with the PRs of the server', async () => {
  const { coach, eventId, pullServerRows } = await setUpPhones();
  await coach.syncOrThrow();
  await coach.engine.saveRows('marks', coach.buildMarks(eventId, 2500));

  await coach.syncOrThrow();

  const listRecordIds = (phone: SimulatedPhone) =>
    phone
      .getRows('marks')
      .filter(({ isPR }) => isPR)
      .map(({ id }) => id)
      .sort();
  expect(listRecordIds(coach)).toEqual(listRecordIds(await pullServerRows()));
});
