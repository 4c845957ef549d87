import { buildDatedMark, MAYA, summarizeMarks } from '@test/markBuilders';

import { getMarkOutcome } from './markOutcome';

test.each([
  ['the only mark', [12.5], 0, 'first', undefined],
  ['a faster time', [12.5, 12.31], 1, 'record', 12.5],
  ['an equal time', [12.5, 12.5], 1, 'tie', 12.5],
  ['a slower time', [12.5, 12.8], 1, 'plain', 12.5],
  ['a late-entered time that beats the later ones', [12.1, 12.5], 0, 'record', 12.5],
  ['a late-entered time that was beaten since', [12.9, 12.5, 12.1], 1, 'earlierRecord', 12.9],
])('classifies %s', (_name, values, savedIndex, expectedKind, expectedBaseline) => {
  const [summary] = summarizeMarks(
    values.map((value) => buildDatedMark({ value })),
    [MAYA],
  );
  const { kind, baseline } = getMarkOutcome(summary!.history[savedIndex]!, summary!);
  expect([kind, baseline?.value]).toEqual([expectedKind, expectedBaseline]);
});
