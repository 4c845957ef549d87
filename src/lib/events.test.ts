import { buildClub, buildEvent } from '@test/builders';

import { createUnscheduledPractice, filterHeldEvents, findCurrentPractice } from './events';

const club = buildClub({ timeZone: 'America/Chicago' });

function derivePracticeId(instant: string, owner = club) {
  return createUnscheduledPractice(owner, Date.parse(instant)).id;
}

test("an unscheduled practice has one id from midnight to midnight in the club's time zone", () => {
  const id = derivePracticeId('2026-05-12T05:00:00Z');
  expect(derivePracticeId('2026-05-13T04:59:00Z')).toBe(id);
  expect(derivePracticeId('2026-05-13T05:00:00Z')).not.toBe(id);
});

test('two clubs derive different ids for one date', () => {
  expect(derivePracticeId('2026-05-12T18:00:00Z', buildClub())).not.toBe(
    derivePracticeId('2026-05-12T18:00:00Z'),
  );
});

test("a date's practices exclude meets, cancelled practices and other dates", () => {
  const startsAt = '2026-05-13T04:30:00Z';
  const practice = buildEvent({ startsAt });
  const others = [
    buildEvent({ startsAt, kind: 'meet' }),
    buildEvent({ startsAt, isCancelled: true }),
    buildEvent({ startsAt: '2026-05-12T04:30:00Z' }),
  ];
  expect(filterHeldEvents([...others, practice], 'practice', '2026-05-12', club.timeZone)).toEqual([
    practice,
  ]);
});

test.each([
  ['09:00', 0],
  ['10:20', 0],
  ['15:00', 1],
  ['23:00', 1],
])('the current practice at %s has index %i', (time, expectedIndex) => {
  const practices = [
    buildEvent({ startsAt: '2026-05-12T08:00:00Z', endsAt: '2026-05-12T10:00:00Z' }),
    buildEvent({ startsAt: '2026-05-12T18:00:00Z', endsAt: '2026-05-12T20:00:00Z' }),
  ];
  expect(findCurrentPractice(practices, Date.parse(`2026-05-12T${time}:00Z`))).toBe(
    practices[expectedIndex],
  );
});
