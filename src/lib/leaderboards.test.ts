import { formatLeaderboardValue, formatOrdinal, listVisibleLeaderboards } from './leaderboards';

test.each([
  ['clips', ['attendance', 'miles', 'improvement']],
  ['marks', ['attendance', 'miles']],
  ['attendance', ['improvement']],
  ['leaderboards', []],
])('hiding %s leaves the leaderboards %j', (hiddenResource, expectedKinds) => {
  expect(listVisibleLeaderboards((resource) => resource !== hiddenResource)).toEqual(expectedKinds);
});

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '20th', '21st', '102nd', '111th'])(
  'formats the English ordinal %s',
  (expected) => {
    expect(formatOrdinal(parseInt(expected, 10), 'en')).toBe(expected);
  },
);

test('formats a Spanish ordinal', () => {
  expect(formatOrdinal(11, 'es')).toBe('11.º');
});

test.each([
  ['attendance', 20, '20'],
  ['miles', 195, '195 mi'],
  ['miles', 49.56, '49.6 mi'],
  ['improvement', 10, '10.0%'],
  ['improvement', 1.15, '1.2%'],
] as const)('formats the %s value %d as %s', (kind, value, expected) => {
  expect(formatLeaderboardValue(kind, value)).toBe(expected);
});
