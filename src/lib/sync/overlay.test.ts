import type { SyncRows } from '@/api/schema';
import { buildAttendance, buildEvent, buildMark } from '@test/builders';

import { applyServerRows } from './applyRows';
import { overlayChanges } from './overlay';
import { EMPTY_TABLES, getAllRows } from './tables';
import type { PendingChange } from './types';

function buildOverlay(
  rows: SyncRows,
  ...changes: Pick<PendingChange, 'table' | 'op' | 'payload'>[]
) {
  return overlayChanges(
    applyServerRows(EMPTY_TABLES, { rows, tombstones: [] }),
    changes.map((change, index) => ({ ...change, clientId: String(index) }) as PendingChange),
  );
}

const tappedRow = buildAttendance({ status: 'absent' });
const bulkFill = { ...tappedRow, id: 'other id', status: 'present', isBulkFill: true } as const;

test('a pending status replaces the pulled one that has another id', () => {
  const payload = { ...bulkFill, isBulkFill: false };
  const { tables } = buildOverlay(
    { attendance: [tappedRow] },
    { table: 'attendance', op: 'insert', payload },
  );
  expect(getAllRows(tables.attendance)).toEqual([payload]);
});

test('a pending bulk fill does not hide a tapped status', () => {
  const { tables } = buildOverlay(
    { attendance: [tappedRow] },
    { table: 'attendance', op: 'insert', payload: bulkFill },
  );
  expect(getAllRows(tables.attendance)).toEqual([tappedRow]);
});

test('a pending bulk fill applies after the tapped status was cleared', () => {
  const { tables } = buildOverlay(
    { attendance: [tappedRow] },
    { table: 'attendance', op: 'delete', payload: tappedRow },
    { table: 'attendance', op: 'insert', payload: bulkFill },
  );
  expect(getAllRows(tables.attendance)).toEqual([bulkFill]);
});

test('a pending insert of an existing event changes nothing', () => {
  const event = buildEvent({ title: 'Hills' });
  const { tables } = buildOverlay(
    { events: [event] },
    { table: 'events', op: 'insert', payload: { ...event, title: '' } },
  );
  expect(getAllRows(tables.events)).toEqual([event]);
});

test('a mark that moves to another event leaves its earlier one', () => {
  const mark = buildMark();
  const payload = { ...mark, eventId: 'other event' };
  const { tables } = buildOverlay({ marks: [mark] }, { table: 'marks', op: 'update', payload });
  expect([...tables.marks]).toEqual([['other event', [payload]]]);
});

test('a new change keeps the identity of the other tables', () => {
  const previous = buildOverlay({}, { table: 'marks', op: 'insert', payload: buildMark() });
  const change = { table: 'attendance', op: 'insert', payload: tappedRow } as PendingChange;
  const { tables } = overlayChanges(previous.pulledTables, [...previous.changes, change], previous);
  expect(tables.marks).toBe(previous.tables.marks);
});
