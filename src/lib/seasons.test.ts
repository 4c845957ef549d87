import { findCurrentSeason, getSeasonRange } from './seasons';

const seasons = [
  { id: '2026', name: '2026', startsOn: '2026-03-01', endsOn: '2026-06-30' },
  { id: '2027', name: '2027', startsOn: '2027-03-01', endsOn: '2027-06-30' },
];

test.each([
  ['before every season', '2026-01-15', '2026'],
  ['between seasons', '2027-02-28', '2026'],
  ["on a season's first day", '2027-03-01', '2027'],
  ['after every season', '2028-01-01', '2027'],
])('the current season %s', (_name, today, expectedId) => {
  expect(findCurrentSeason(seasons, today)?.id).toBe(expectedId);
});

test('each bound of a season uses the UTC offset of its own date', () => {
  const season = { startsOn: '2026-03-01', endsOn: '2026-06-30' };
  expect(getSeasonRange(season, 'America/Los_Angeles')).toEqual({
    startMs: Date.parse('2026-03-01T08:00:00Z'),
    endMs: Date.parse('2026-07-01T07:00:00Z'),
  });
});
