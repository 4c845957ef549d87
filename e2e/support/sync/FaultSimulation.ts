import { getErrorCode } from '@/api/errors';
import { findRow } from '@/lib/sync/tables';
import { buildAttendance, buildNote, buildStopwatchSession } from '@test/builders';

import { type EditedRow, type EditedTable, EditLog } from './EditLog';
import { SeededRandom } from './SeededRandom';
import {
  dropRequest,
  dropResponse,
  forwardRequest,
  type Interceptor,
  type SimulatedPhone,
} from './SimulatedPhone';

// Few athletes and events make the phones edit the same rows.
const ATHLETE_COUNT = 4;
const PRACTICE_COUNT = 2;
const CLOCK_SKEWS_MS = [0, 30_000, -30_000, 600_000, -600_000, 400 * 86_400_000, -400 * 86_400_000];
// Small batches make a short queue flush in concurrent requests.
const MAX_BATCH_CHANGE_COUNTS = [1, 2, undefined];
const NETWORK_BEHAVIORS: Interceptor[] = [
  ...Array<Interceptor>(8).fill(forwardRequest),
  dropRequest,
  dropResponse,
  dropResponse,
  async () => new Response(null, { status: 503 }),
  async (sendRequest) => (await Promise.all([sendRequest(), sendRequest()]))[1],
];

/** Applies a seeded sequence of edits, syncs and faults to `phones`. */
export class FaultSimulation {
  readonly editLog = new EditLog();
  readonly eventIds = new Set<string>();
  private readonly random: SeededRandom;
  private editCount = 0;

  constructor(
    seed: number,
    private readonly phones: SimulatedPhone[],
  ) {
    this.random = new SeededRandom(String(seed));
    phones.forEach((phone, index) => {
      // Concurrent syncs would draw from a shared sequence in a varying order.
      const networkRandom = new SeededRandom(`${seed}/${index}`);
      phone.interceptor = (...request) => networkRandom.pickItem(NETWORK_BEHAVIORS)(...request);
      phone.maxBatchChangeCount = this.random.pickItem(MAX_BATCH_CHANGE_COUNTS);
    });
  }

  async runStep() {
    const { random, phones } = this;
    const phone = random.pickItem(phones);
    const { storage } = phone;
    const weightedActions: [weight: number, action: () => unknown][] = [
      [12, () => this.editRandomRows(phone)],
      [4, () => phone.engine.sync()],
      [2, () => this.editDuringSync(phone)],
      [1, () => Promise.all(phones.map(({ engine }) => engine.sync()))],
      [1, () => phone.launchEngine()],
      [3, () => (storage.writesUntilCrash = random.pickIndex(12))],
      [1, () => (storage.capacity = random.pickItem([0, storage.usedLength + 500, Infinity]))],
      [1, () => (storage.capacity = Infinity)],
      [2, () => (phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS))],
    ];
    await random.pickItem(
      weightedActions.flatMap(([weight, action]) => Array<() => unknown>(weight).fill(action)),
    )();
    for (const crashedPhone of phones.filter((other) => other.storage.hasCrashed))
      await crashedPhone.launchEngine();
  }

  /** Removes every fault, and syncs until each phone has pulled the changes of all others. */
  async settlePhones() {
    for (const phone of this.phones) {
      phone.interceptor = forwardRequest;
      Object.assign(phone.storage, { capacity: Infinity, writesUntilCrash: Infinity });
    }
    for (const phone of [...this.phones, ...this.phones]) await phone.syncOrThrow();
  }

  private async editDuringSync(phone: SimulatedPhone) {
    const { interceptor } = phone;
    let edit: Promise<void> | undefined;
    phone.interceptor = async (...request) => {
      await (edit ??= this.editRandomRows(phone));
      return interceptor(...request);
    };
    await phone.engine.sync();
    phone.interceptor = interceptor;
    // The engine takes a failure of the edit for a network error.
    await edit;
  }

  private async editRandomRows(phone: SimulatedPhone) {
    try {
      const eventId = await phone.startPractice(this.random.pickIndex(PRACTICE_COUNT));
      this.eventIds.add(eventId);
      const [table, rows] = this.buildRandomRows(phone, eventId);
      await this.saveAndRecord(phone, table, rows);
    } catch (error) {
      if (getErrorCode(error) !== 'save_failed') throw error;
    }
  }

  private buildRandomRows(phone: SimulatedPhone, eventId: string): [EditedTable, EditedRow[]] {
    const { random } = this;
    const editNumber = ++this.editCount;
    const statuses = phone
      .listAthleteIds()
      .slice(0, ATHLETE_COUNT)
      .map((athleteId) =>
        buildAttendance({
          eventId,
          athleteId,
          recordedAt: new Date(Date.UTC(2026, 0, 1, 0, editNumber)).toISOString(),
        }),
      );
    const pickRowOrNew = <Row extends EditedRow>(rows: Row[], newRow: Row) =>
      random.pickItem([newRow, ...rows.filter((row) => this.eventIds.has(row.eventId ?? ''))]);

    switch (
      random.pickItem(['tap', 'tap', 'tap', 'bulkFill', 'mark', 'mark', 'note', 'session'] as const)
    ) {
      case 'tap':
        return [
          'attendance',
          [{ ...random.pickItem(statuses), status: random.pickItem(['late', 'absent'] as const) }],
        ];
      case 'bulkFill': {
        const unmarked = statuses.filter(
          (row) => !findRow(phone.engine.state.tables, 'attendance', row),
        );
        return ['attendance', unmarked.map((row) => ({ ...row, isBulkFill: true }))];
      }
      case 'mark': {
        const mark = pickRowOrNew(
          phone.getRows('marks'),
          random.pickItem(phone.buildMarks(eventId, 2)),
        );
        return ['marks', [{ ...mark, eventId, value: (500 + editNumber) / 100 }]];
      }
      case 'note':
        return [
          'notes',
          [buildNote({ eventId, authorId: phone.session.user.id, body: `Edit ${editNumber}` })],
        ];
      case 'session': {
        const session = pickRowOrNew(phone.getRows('stopwatchSessions'), buildStopwatchSession());
        return [
          'stopwatchSessions',
          [{ ...session, eventId, startedAt: Date.UTC(2026, 0, 1) + editNumber }],
        ];
      }
    }
  }

  /** Saves `rows`, or sometimes deletes the row that a single one of them would replace. */
  private async saveAndRecord(phone: SimulatedPhone, table: EditedTable, rows: EditedRow[]) {
    const { engine, storage } = phone;
    const seenRows = rows.map((row) => findRow(engine.state.tables, table, row));
    const deletedRow = this.random.pickIndex(6) === 0 ? seenRows[0] : undefined;
    let isConfirmed = false;
    try {
      await (deletedRow ? engine.deleteRows(table, [deletedRow]) : engine.saveRows(table, rows));
      isConfirmed = true;
    } finally {
      if (isConfirmed || storage.hasCrashed) {
        rows.forEach((row, index) =>
          this.editLog.recordEdit(
            { table, row, isDelete: Boolean(deletedRow), seenRow: seenRows[index] },
            isConfirmed,
          ),
        );
      }
    }
  }
}
