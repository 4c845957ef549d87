import { readData } from '@/api/client';

import { createClub, openApiSession, type TestClub } from '../support/club';
import {
  chooseOption,
  downloadExport,
  openMarkEntry,
  openMarksTable,
  saveMark,
  selectSubject,
} from '../support/marks';
import { waitForStoredPull } from '../support/practice';
import { expect, test } from '../support/test';

// The demo club's athlete. She has a 100 m PR of 12.50, a long jump PR of 4.82 m and one 400 m mark.
const ATHLETE = 'Maya Okafor';

/** Returns a function that reads the values that the server flags as the athlete's PR. */
async function createRecordReader(club: TestClub, disciplineKey: string) {
  const { api } = await openApiSession(club, 'athlete');
  const disciplines = await readData(api.GET('/disciplines'));
  const disciplineId = disciplines.items.find(({ key }) => key === disciplineKey)!.id;
  return async () => {
    const { items } = await readData(api.GET('/marks', { params: { query: { disciplineId } } }));
    return items.filter((mark) => mark.isPR).map((mark) => mark.value);
  };
}

test('acceptance 5: 12.31 after a best of 12.50 gets the PR badge and the chart marker, offline', async ({
  signIn,
}) => {
  const club = await createClub();
  const coach = await signIn(club, 'coach');
  await openMarkEntry(coach, ATHLETE, '100 m');
  await expect(coach.getText('Best so far 12.50')).toBeVisible();
  await coach.goOffline();

  await saveMark(coach, '12.31');

  const card = coach.page.getByTestId('saved-mark');
  await expect(card.getByRole('img', { name: 'Personal record' })).toBeVisible();
  await expect(card.getByLabel('Margin: −0.19 s')).toBeVisible();
  await coach.getButton('Almanac').click();
  const chart = coach.page.getByTestId('season-best');
  await expect(chart.getByRole('img', { name: 'Current PR: 12.31' })).toBeVisible();
  await expect(chart.getByRole('img', { name: 'Earlier PR: 12.50' })).toBeVisible();

  await coach.goOnline();
  await expect.poll(await createRecordReader(club, '100m')).toEqual([12.31]);
});

test('acceptance 6: with one mark, improvement shows a dash', async ({ signIn }) => {
  const coach = await signIn(await createClub(), 'coach');
  await coach.openTab('Almanac');
  await selectSubject(coach, 'athlete', ATHLETE);
  await selectSubject(coach, 'discipline', '400 m');

  await expect(coach.page.getByTestId('season-best').getByLabel(/^Improvement/)).toHaveText('—');
  await coach.page.getByTestId('season-chart').click();
  await expect(coach.page.getByRole('tooltip')).toContainText('1:03.4h');
});

test('the PR follows a mark in feet and inches through undo, edit, delete and restore', async ({
  signIn,
}) => {
  const club = await createClub();
  const readRecords = await createRecordReader(club, 'long_jump');
  const coach = await signIn(club, 'coach');
  await openMarkEntry(coach, 'Theo Okafor', 'Long jump');
  await coach.page.getByRole('radio', { name: 'ft-in' }).click();

  await test.step('a rejected value stays in the form', async () => {
    await saveMark(coach, '11.14');
    await expect(coach.getText('Inches go from 0 to 11.75')).toBeVisible();
    await saveMark(coach, '<');
  });

  await test.step('the next athlete keeps the discipline and the units', async () => {
    await coach.getButton('Next athlete').click();
    await chooseOption(coach, ATHLETE);
    await saveMark(coach, '19');
    await coach.getButton('Undo').click();
    await saveMark(coach, '18.4.25');
    await expect(coach.page.getByTestId('saved-mark')).toContainText(`18' 4.25"`);
    await expect.poll(readRecords).toEqual([5.59435]);
  });

  await test.step('edit', async () => {
    await coach.getButton('Almanac').click();
    await coach.getButton(`18' 4.25"`).click();
    await saveMark(coach, '<7');
    await expect.poll(readRecords).toEqual([5.28955]);
  });

  await test.step('delete and restore', async () => {
    await coach.getButton(`17' 4.25"`).click();
    await coach.getButton('Delete mark').click();
    await expect(coach.getText('Mark deleted')).toBeVisible();
    await coach.getButton('Undo').click();
    await coach.getButton(`17' 4.25"`).click();
    await coach.getButton('Delete mark').click();
    await expect(coach.page.getByRole('img', { name: 'Current PR: 4.82 m' })).toBeVisible();
    await expect.poll(readRecords).toEqual([4.82]);
  });
});

test('a discipline that a coach adds can take its first mark at once', async ({ signIn }) => {
  const coach = await signIn(await createClub(), 'coach');
  await coach.openTab('Almanac');
  await selectSubject(coach, 'athlete', ATHLETE);
  await coach.getButton('New mark').click();
  await coach.getButton(/^Event: /).click();
  await coach.getButton('Add an event').click();
  await coach.getField('Name').fill('Hill sprint');
  await coach.getButton('Save', { exact: true }).click();

  await selectSubject(coach, 'discipline', 'Hill sprint');
  await coach.page.getByRole('radio', { name: 'Hand' }).click();
  await saveMark(coach, '1.05.32');

  await expect(coach.page.getByTestId('saved-mark')).toContainText(/First mark1:05\.4\sh/);
});

test("a guardian reads each child's progress after an offline launch", async ({ signIn }) => {
  const guardian = await signIn(await createClub(), 'guardian');
  await waitForStoredPull(guardian);
  await guardian.goOffline();
  await guardian.relaunchApp();
  await guardian.openTab('Progress');

  const chart = guardian.page.getByTestId('season-best');
  await expect(guardian.page.getByTestId('workout-row').first()).toBeVisible();
  await guardian.getButton(/^200 m \d+ marks/).click();
  await expect(chart).toContainText('25.94');

  await guardian.getButton(/^Switch child/).click();
  await chooseOption(guardian, 'Theo Okafor');
  await expect(chart).toContainText('jump');
});

test('the chart view exports the same marks as the unfiltered table', async ({ signIn }) => {
  const coach = await signIn(await createClub(), 'coach');
  async function exportMarks() {
    await coach.getButton('Share', { exact: true }).click();
    const file = await downloadExport(coach, coach.page.getByRole('dialog').getByText('CSV'));
    await expect(coach.page.getByRole('dialog')).toBeHidden();
    return file.toString();
  }

  await coach.openTab('Almanac');
  const chartViewCsv = await exportMarks();
  await openMarksTable(coach);

  expect(chartViewCsv).toBe(await exportMarks());
});

test('the table scrolls through 20,000 marks with only a window of rows mounted', async ({
  signIn,
}) => {
  const coach = await signIn(await createClub('large'), 'coach');
  await openMarksTable(coach);
  await coach.getButton(/^Season: /).click();
  await chooseOption(coach, 'All time');
  await expect(coach.getText('20000 marks')).toBeVisible({ timeout: 60_000 });
  const rows = coach.page.getByTestId('mark-row');
  const latestRowText = await rows.first().innerText();

  await coach.page
    .getByTestId('marks-table')
    .evaluate((list) => (list.scrollTop = list.scrollHeight));

  await expect(rows.last()).toBeInViewport();
  expect(await rows.last().innerText()).not.toBe(latestRowText);
  expect(await rows.count()).toBeLessThan(100);
});

test('the table sorts the marks of one athlete and discipline', async ({ signIn }) => {
  const device = await signIn(await createClub(), 'coach');
  await device.openTab('Almanac');
  await openMarksTable(device);
  await device.getButton('Athlete', { exact: true }).click();
  await chooseOption(device, 'Maya Okafor');
  await device.getButton('Event', { exact: true }).click();
  await chooseOption(device, '100 m');

  await device.getButton(/^Sort by Mark/).click();

  const rows = device.page.getByTestId('mark-row');
  await expect(rows.first()).toContainText('12.50');
  await expect(rows.filter({ hasNotText: /Maya Okafor.*100 m/ })).toHaveCount(0);
  const values = (await rows.allInnerTexts()).map((text) =>
    parseFloat(text.match(/^\d+\.\d+/m)![0]),
  );
  expect(values.length).toBeGreaterThan(2);
  expect(values).toEqual([...values].sort((a, b) => a - b));
});
