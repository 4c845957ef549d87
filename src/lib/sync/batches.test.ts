import { buildEvent, buildMark } from '@test/builders';

import { selectBatches } from './batches';
import type { PendingChange } from './types';

function buildChange(overrides = {}) {
  return { table: 'marks', payload: buildMark(), attempts: 0, ...overrides } as PendingChange;
}

test('at most four independent batches are selected', () => {
  const changes = Array.from({ length: 10 }, () => buildChange());
  expect(selectBatches(changes, 2).flat()).toEqual(changes.slice(0, 8));
});

test('a second change to a row waits for the batch of the first', () => {
  const insertion = buildChange();
  const update = buildChange({ payload: { ...insertion.payload, value: 11 } });
  expect(selectBatches([insertion, update], 1)).toEqual([[insertion]]);
});

test('a record waits for the batch that writes its event', () => {
  const eventChange = buildChange({ table: 'events', payload: buildEvent() });
  const markChange = buildChange({ payload: buildMark({ eventId: eventChange.payload.id }) });
  expect(selectBatches([eventChange, markChange], 1)).toEqual([[eventChange]]);
});

test('a retried batch is selected alone', () => {
  const retry = buildChange({ attempts: 1 });
  expect(selectBatches([retry, buildChange()], 1)).toEqual([[retry]]);
});
