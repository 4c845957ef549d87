import { groupBy } from '@/lib/groupBy';
import { getChangeRowKey } from '@/lib/sync/changes';
import { TABLE_NAMES } from '@/lib/sync/tables';

import { createClub, openApiSession } from '../support/club';
import { EDITED_TABLES, getVersion } from '../support/sync/EditLog';
import { FaultSimulation } from '../support/sync/FaultSimulation';
import { SimulatedPhone } from '../support/sync/SimulatedPhone';
import { expect, test } from '../support/test';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 4);
const STEP_COUNT = 150;

function serializeRows(phone: SimulatedPhone) {
  return TABLE_NAMES.flatMap((table) =>
    phone.getRows(table).map((row) => `${table} ${JSON.stringify(row)}`),
  ).sort();
}

function expectNoLostOrDuplicateRow(
  server: SimulatedPhone,
  { editLog, eventIds }: FaultSimulation,
) {
  const rows = EDITED_TABLES.flatMap((table) =>
    server
      .getRows(table)
      .filter((row) => eventIds.has(row.eventId ?? ''))
      .map((payload) => ({ table, payload })),
  );
  const rowsByKey = groupBy(rows, getChangeRowKey);
  expect(rowsByKey.size).toBe(rows.length);
  for (const rowKey of new Set([...rowsByKey.keys(), ...editLog.allowedVersions.keys()])) {
    const version = getVersion(rowsByKey.get(rowKey)?.[0]?.payload);
    expect([...(editLog.allowedVersions.get(rowKey) ?? [])], rowKey).toContain(version);
  }
}

function expectOnePersonalRecordEach(server: SimulatedPhone) {
  const histories = groupBy(
    server.getRows('marks'),
    (mark) => `${mark.athleteId} ${mark.disciplineId}`,
  );
  const recordCounts = [...histories.values()].map(
    (marks) => marks.filter((mark) => mark.isPR).length,
  );
  expect(new Set(recordCounts)).toEqual(new Set([1]));
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
  test(`four phones and the server converge under faults with seed ${seed}`, async () => {
    const club = await createClub('demo', { randomSeed: seed });
    const [coach, admin] = await Promise.all([
      openApiSession(club, 'coach'),
      openApiSession(club, 'admin'),
    ]);
    const phones = await Promise.all([coach, coach, admin, admin].map(SimulatedPhone.signIn));
    const simulation = new FaultSimulation(seed, phones);
    for (const phone of phones) await phone.launchEngine();

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) await simulation.runStep();
    await simulation.settlePhones();

    const server = await SimulatedPhone.signIn(admin);
    expectNoLostOrDuplicateRow(server, simulation);
    expectOnePersonalRecordEach(server);
    const expectedRows = serializeRows(server);
    for (const phone of phones) {
      expect(phone.engine.state).toMatchObject({ pendingChanges: [], failedChanges: [] });
      expect(serializeRows(phone)).toEqual(expectedRows);
      await (await phone.launchEngine()).syncOrThrow();
      expect(serializeRows(phone), 'rows after a restart').toEqual(expectedRows);
    }
  });
}
