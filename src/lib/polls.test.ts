import { findLeadingIndexes } from './polls';

test.each([
  ['one option leads', [3, 11, 6], [1]],
  ['tied options all lead', [4, 1, 4], [0, 2]],
  ['no option leads without votes', [0, 0], []],
])('%s', (_title, voteCounts, expected) => {
  expect(findLeadingIndexes({ voteCounts })).toEqual(expected);
});
