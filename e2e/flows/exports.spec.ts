import { readData } from '@/api/client';
import type { MarkImportPreview, MarkInput, RosterRow } from '@/api/schema';

import { createClub, openApiSession, type TestClub } from '../support/club';
import { API_URL } from '../support/environment';
import { downloadExport } from '../support/marks';
import { expect, test } from '../support/test';

const MARKS_BY_DISCIPLINE_KEY: Record<string, Partial<MarkInput>> = {
  '100m': { value: 11, isHandTimed: true, wind: 3.1 },
  '200m': { value: 25.3, wind: -0.4 },
  '800m': { value: 144.6, isHandTimed: true },
  '10000m': { value: 3423 },
  half_marathon: { value: 4065 },
  long_jump: { value: 5.59435, isImperial: true, wind: 2.4 },
  triple_jump: { value: 10, wind: 2.1 },
  high_jump: { value: 1.778, isImperial: true },
};

/** Gives the demo athlete a mark in every discipline and notation, at a meet with a formula for a name. */
async function addMarkInEveryDiscipline(club: TestClub) {
  const { user: athlete } = await openApiSession(club, 'athlete');
  const { api } = await openApiSession(club, 'coach');
  const startsAt = new Date().toISOString();
  const meet = await readData(
    api.POST('/events', {
      body: { kind: 'meet', title: '=1+1, "Open"', startsAt, endsAt: startsAt },
    }),
  );
  for (const { id, key } of (await readData(api.GET('/disciplines'))).items) {
    const mark = { value: 20, ...MARKS_BY_DISCIPLINE_KEY[key] };
    await api.POST('/marks', {
      body: { ...mark, athleteId: athlete.id, disciplineId: id, eventId: meet.id },
    });
  }
}

async function previewImport<Preview>(club: TestClub, kind: 'mark' | 'roster', file: Buffer) {
  const { token } = await openApiSession(club, 'admin');
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(file)]), 'export.csv');
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(`${API_URL}/${kind}-imports/preview`, {
    method: 'POST',
    headers,
    body,
  });
  return (await response.json()) as Preview;
}

for (const locale of ['en', 'es'] as const) {
  test(`marks and roster exported in ${locale} import again with no change`, async ({ signIn }) => {
    const club = await createClub();
    await addMarkInEveryDiscipline(club);
    const coach = await signIn(club, 'coach', { locale });
    await coach.openFromMore(coach.t('more.dataExport.title'));
    const downloadCsv = (kind: 'marks' | 'roster') =>
      downloadExport(coach, coach.getButton(new RegExp(`^${coach.t(`dataExport.${kind}`)}.*CSV`)));

    await test.step('roster', async () => {
      const { rows } = await previewImport<{ rows: RosterRow[] }>(
        club,
        'roster',
        await downloadCsv('roster'),
      );
      expect(new Set(rows.map((row) => row.status))).toEqual(new Set(['unchanged']));
    });

    await test.step('marks', async () => {
      const file = await downloadCsv('marks');
      const { rows, totals } = await previewImport<MarkImportPreview>(club, 'mark', file);
      expect(rows).toHaveLength(file.toString().trim().split('\r\n').length - 1);
      expect(totals).toMatchObject({ markCount: 0, newEventCount: 0, attendanceCount: 0 });
      for (const mark of Object.values(MARKS_BY_DISCIPLINE_KEY)) {
        expect(rows).toContainEqual(expect.objectContaining(mark));
      }
      const changedRows = rows.filter((row) => row.status !== 'recorded');
      expect(
        changedRows.map((row) => `${row.disciplineName}: ${row.cells.mark} ${row.errors}`),
      ).toEqual([]);
    });
  });
}

test('an athlete shares a one-page season report and a PR card', async ({ signIn }) => {
  const club = await createClub();
  await addMarkInEveryDiscipline(club);
  const athlete = await signIn(club, 'athlete');
  await athlete.openTab('Progress');

  const report = await downloadExport(athlete, athlete.getButton('Season report'));
  await athlete.page.getByTestId('record-row').first().click();
  const card = await downloadExport(athlete, athlete.getButton('Share image'));

  const reportPage = await athlete.context.newPage();
  await reportPage.setContent(report.toString());
  await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText('Maya Okafor');
  await expect(reportPage.locator('svg')).toHaveCount(4);
  expect((await reportPage.pdf()).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  expect(card.toString('latin1', 1, 4)).toBe('PNG');
});
