import { buildRepTable } from './repTable';

test('averages only the reps that an athlete ran', () => {
  const { rows } = buildRepTable([
    { athleteId: 'maya', rep: 1, ms: 28_000 },
    { rep: 2, ms: 50_000 },
    { athleteId: 'maya', rep: 3, ms: 30_000 },
  ]);
  expect(rows).toMatchObject([{ athleteId: 'maya', averageMs: 29_000, bestMs: 28_000 }]);
});

test('does not count an intermediate split as a rep time', () => {
  const { rows } = buildRepTable([
    { athleteId: 'maya', rep: 1, ms: 31_000 },
    { athleteId: 'maya', rep: 1, ms: 64_000 },
  ]);
  expect(rows[0].bestMs).toBe(64_000);
});

test('orders reps numerically', () => {
  expect(
    buildRepTable([
      { rep: 10, ms: 1 },
      { rep: 9, ms: 1 },
    ]).repNumbers,
  ).toEqual([9, 10]);
});
