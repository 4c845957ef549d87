import { LIGHT_THEME } from '@/theme/colors';
import { buildClub } from '@test/builders';
import {
  buildDatedMark,
  buildExportContext,
  MAYA,
  SPRINT,
  summarizeMarks,
} from '@test/markBuilders';

import { renderSeasonReport } from './seasonReport';

const REPORT = {
  athlete: MAYA,
  seasonName: '2026',
  attendance: undefined,
  colors: LIGHT_THEME.colors,
};

test('HTML in any name stays text', () => {
  const name = '<img src="x">';
  const athlete = { ...MAYA, name };
  const summaries = summarizeMarks(
    [buildDatedMark({}, { title: name })],
    [athlete],
    [{ ...SPRINT, name }],
  );
  const context = { ...buildExportContext(), club: buildClub({ name }) };

  const document = renderSeasonReport({ ...REPORT, athlete, summaries, seasonName: name }, context);

  expect(document).toContain('&#60;img src=&#34;x&#34;&#62;');
  expect(document).not.toContain('<img');
});

test('a report without attendance has no practices figure', () => {
  const summaries = summarizeMarks([buildDatedMark({})], [MAYA]);
  expect(renderSeasonReport({ ...REPORT, summaries }, buildExportContext())).not.toContain(
    'Practices',
  );
});
