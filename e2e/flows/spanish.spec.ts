import { createClub } from '../support/club';
import { openScheduleList } from '../support/clubScreens';
import type { Device } from '../support/Device';
import { findEnglishTexts } from '../support/englishTexts';
import { openMarksTable } from '../support/marks';
import { getStatusCell, waitForStoredPull } from '../support/practice';
import { expect, test } from '../support/test';

async function expectNoEnglish(device: Device, screenName: string) {
  await expect(device.page.locator('[aria-busy="true"]')).toHaveCount(0);
  expect.soft(await findEnglishTexts(device), screenName).toEqual([]);
}

async function checkTabs(device: Device, names: Parameters<Device['openTab']>[0][]) {
  for (const name of names) {
    await device.openTab(name);
    await expect(device.page.getByRole('tab', { selected: true })).toContainText(
      device.t(`common.tabs.${name}`),
    );
    await expectNoEnglish(device, name);
  }
}

/** Checks the screen behind each button whose label starts with one of `labels`. */
async function checkLinkedScreens(device: Device, labels: string[]) {
  for (const label of labels) {
    await device.getButton(new RegExp(`^${label}`)).click();
    await expect(device.getButton(device.t('common.back'), { exact: true })).toBeVisible();
    await expectNoEnglish(device, label);
    await device.goBack();
  }
}

async function checkMeet(device: Device) {
  await openScheduleList(device);
  await device.getButton('County Championships').click();
  await expect(device.getButton(device.t('schedule.signup.openSheet'))).toBeVisible();
  await expectNoEnglish(device, 'Meet');
}

test('acceptance 9: a device in Spanish shows sign-in and a coach’s tabs in Spanish', async ({
  openDevice,
}) => {
  const club = await createClub('demo');
  const device = await openDevice({ locale: 'es' });
  const { t } = device;
  await expect(device.getButton('Iniciar sesión', { exact: true })).toBeVisible();
  await expectNoEnglish(device, 'SignIn');
  await device.submitSignIn(club.clubCode, club.emails.coach, club.password);
  await waitForStoredPull(device);

  await checkLinkedScreens(device, [
    t('practice.notes.title'),
    t('practice.marks'),
    t('practice.stopwatch'),
  ]);
  await checkTabs(device, ['Practice', 'Almanac', 'Schedule', 'More', 'Messages']);
  await checkLinkedScreens(device, [t('messages.new')]);
  await openMarksTable(device);
  await expectNoEnglish(device, 'All marks');
  await checkMeet(device);
});

test('acceptance 9: a device in Spanish shows the screens under a coach’s More in Spanish', async ({
  signIn,
}) => {
  const device = await signIn(await createClub('demo'), 'coach', { locale: 'es' });
  const { t } = device;
  await waitForStoredPull(device);

  await device.openTab('More');
  await checkLinkedScreens(device, [
    t('more.filmRoom.title'),
    t('more.timeline.title'),
    t('more.leaderboards.title'),
    t('more.members.title'),
    t('more.rosterImport.title'),
    t('more.visibility.title'),
    t('more.addMeet.title'),
    t('more.resultsImport.title'),
    t('more.dataExport.title'),
    t('more.syncStatus'),
    t('more.settings'),
  ]);
});

test('acceptance 9: a device in Spanish shows a guardian’s screens in Spanish', async ({
  signIn,
}) => {
  const device = await signIn(await createClub('demo'), 'guardian', { locale: 'es' });
  const { t } = device;
  await waitForStoredPull(device);

  await checkTabs(device, ['Locker', 'Progress', 'Timeline', 'Schedule', 'More']);
  await checkLinkedScreens(device, [
    t('more.leaderboards.title'),
    t('more.childData.title'),
    t('more.syncStatus'),
    t('more.settings'),
  ]);
  await checkMeet(device);
});

test('the search for English finds labels, counts and dates on a device in English', async ({
  signIn,
}) => {
  const device = await signIn(await createClub('demo'), 'coach');
  await expect(getStatusCell(device, 0, 'present')).toBeVisible();

  expect(await findEnglishTexts(device)).toEqual(
    expect.arrayContaining([
      'Roll call',
      expect.stringMatching(/^0 of \d+ marked$/),
      expect.stringMatching(/^\w{3} \d+$/),
    ]),
  );
});
