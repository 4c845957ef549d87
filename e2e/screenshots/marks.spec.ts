import { readData } from '@/api/client';

import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub, openApiSession } from '../support/club';
import { hideResource } from '../support/leaderboards';
import {
  chooseOption,
  openMarkEntry,
  openMarksTable,
  pressKeys,
  saveMark,
  selectSubject,
} from '../support/marks';
import { expect, test } from '../support/test';

const LONG_JUMP = { en: 'Long jump', es: 'Salto de longitud' };
const EMPTY_SEASON = { name: '2050', startsOn: '2050-03-01', endsOn: '2050-08-31' };

for (const locale of LOCALES) {
  test(`marks entry in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub(), 'coach', { locale });
    const { t, page } = device;
    await openMarkEntry(device, 'Maya Okafor', LONG_JUMP[locale]);
    await page.getByRole('radio', { name: t('common.eventKinds.meet') }).click();
    await page.getByRole('radio', { name: t('marks.entry.metric'), exact: true }).click();
    await pressKeys(device, '4.96');
    await device.getButton(`${t('marks.wind')}: `).click();
    await pressKeys(device, '1.2');
    await captureScreen(device, 'marks-entry');

    await saveMark(device, '');
    await expect(page.getByTestId('saved-mark')).toBeVisible();
    await captureScreen(device, 'marks-saved-record');

    await device.getButton(t('marks.saved.nextAthlete')).click();
    await chooseOption(device, 'Nora Quinn');
    await page.getByRole('radio', { name: t('marks.entry.imperial') }).click();
    await saveMark(device, '48.10.3');
    await captureScreen(device, 'marks-entry-error');

    await saveMark(device, '<25');
    await captureScreen(device, 'marks-entry-confirmation');
    await device.getButton(t('marks.entry.saveAnyway')).click();
    await expect(page.getByTestId('saved-mark')).toBeVisible();
    await captureScreen(device, 'marks-saved-first');

    await device.getButton(t('marks.saved.nextAthlete')).click();
    await captureScreen(device, 'marks-athletes');
    await chooseOption(device, 'Maya Okafor');
    await selectSubject(device, 'discipline', '400 m');
    await page.getByRole('radio', { name: t('marks.entry.hand') }).click();
    await pressKeys(device, '1.02.34');
    await captureScreen(device, 'marks-entry-time');

    await device.goOffline();
    await saveMark(device, '');
    await expect(device.getText(t('marks.saved.provisional'))).toBeVisible();
    await captureScreen(device, 'marks-saved-offline');

    await device.getButton(t('common.tabs.Almanac')).click();
    await captureScreen(device, 'almanac-offline');
  });

  test(`almanac in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub(), 'coach', { locale });
    const { t, page } = device;
    await device.openTab('Almanac');
    await selectSubject(device, 'athlete', 'Maya Okafor');
    await page.getByTestId('season-chart').click();
    await captureScreen(device, 'almanac-chart');

    await device.getButton(t('common.share'), { exact: true }).click();
    await captureScreen(device, 'almanac-share');
    await device.getButton(t('common.close')).click();

    await selectSubject(device, 'athlete', t('almanac.allAthletes'));
    await captureScreen(device, 'almanac-ranking');

    await device.getButton(`${t('marks.discipline')}: `).click();
    await device.getButton(t('marks.disciplineEditor.add')).click();
    await captureScreen(device, 'almanac-discipline-editor');
    await device.goBack();

    await openMarksTable(device);
    await captureScreen(device, 'almanac-table');
    await page.getByTestId('mark-row').first().click();
    await captureScreen(device, 'marks-edit');
    await device.goBack();

    await device.getButton(t('marks.athlete'), { exact: true }).click();
    await chooseOption(device, 'Maya Okafor');
    await device.getButton(t('marks.discipline'), { exact: true }).click();
    await chooseOption(device, '800 m');
    await captureScreen(device, 'almanac-no-match');

    await device.openFromMore(t('more.dataExport.title'));
    await captureScreen(device, 'export');
  });

  test(`empty almanac in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('empty'), 'admin', { locale });
    await device.openTab('Almanac');
    await expect(device.getText(device.t('almanac.emptyTitle'))).toBeVisible();
    await captureScreen(device, 'almanac-empty');
  });

  for (const [role, tabName] of [
    ['coach', 'Almanac'],
    ['athlete', 'Progress'],
  ] as const) {
    test(`loading and failed ${tabName} in ${locale}`, async ({ openDevice }) => {
      const club = await createClub();
      const device = await openDevice({ locale });
      await captureQueryStates(device, {
        name: tabName.toLowerCase(),
        pathPattern: '/sync/changes*',
        async openScreen() {
          await device.submitSignIn(club.clubCode, club.emails[role], club.password);
          await device.openTab(tabName);
        },
      });
    });
  }

  test(`progress in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub(), 'guardian', { locale });
    const { t, page } = device;
    await device.openTab('Progress');
    await expect(page.getByTestId('season-best')).toBeVisible();
    await captureScreen(device, 'progress');

    await device.getButton(t('dataExport.seasonReport')).scrollIntoViewIfNeeded();
    await captureScreen(device, 'progress-workouts');

    await page.getByTestId('record-row').first().click();
    await captureScreen(device, 'progress-record-card');
  });

  test(`an athlete's progress in ${locale}`, async ({ signIn }) => {
    const club = await createClub();
    const { api } = await openApiSession(club, 'admin');
    await readData(api.POST('/seasons', { body: EMPTY_SEASON }));
    const device = await signIn(club, 'athlete', { locale });
    const { t, page } = device;
    await device.openTab('Progress');
    await page.getByTestId('record-row').first().scrollIntoViewIfNeeded();
    await captureScreen(device, 'progress-marks');

    await device.getButton(`${t('marks.season')}:`).click();
    await page.getByRole('radio', { name: EMPTY_SEASON.name }).click();
    await expect(device.getText(t('progress.emptyTitle'))).toBeVisible();
    await captureScreen(device, 'progress-empty');

    await hideResource(club, 'marks', 'athlete');
    await device.relaunchApp();
    await device.openTab('Progress');
    await expect(device.getText(t('progress.attendance'), { exact: true })).toBeVisible();
    await expect(device.page.getByTestId('record-row')).toHaveCount(0);
    await captureScreen(device, 'progress-attendance-only');
  });
}
