import { readFile } from 'node:fs/promises';

import { createClub } from '../support/club';
import { openMember, submitForm } from '../support/clubScreens';
import type { Device } from '../support/Device';
import { expect, test } from '../support/test';

async function hasStoredMarks({ context }: Device) {
  return JSON.stringify(await context.storageState({ indexedDB: true })).includes('isHandTimed');
}

test('invalid input is shown at its field, and what was typed stays', async ({ signIn }) => {
  const club = await createClub('demo');
  const coach = await signIn(club, 'coach');
  await coach.openFromMore('Members');
  await coach.getButton('Add member').click();
  await coach.getField('Full name').fill('Nia Abara');
  await coach.getField('Guardian’s name').fill('Ada Abara');
  await coach.getField('Guardian’s email').fill('ada.example.org');
  await submitForm(coach);
  await expect(coach.page.getByRole('alert')).toContainText('Enter an email like');

  await coach.getField('Guardian’s email').fill(club.emails.athlete);
  await submitForm(coach);
  await expect(coach.page.getByRole('alert')).toContainText('This is an athlete’s email');

  await coach.getField('Guardian’s email').fill('ada@example.org');
  await submitForm(coach);
  await expect(coach.getButton(/^Ada Abara/)).toBeVisible();
  await expect(coach.getText('Nia Abara')).toBeVisible();
});

test('a shown activation code is copied and shared with the club code', async ({ signIn }) => {
  const club = await createClub('demo');
  const coach = await signIn(club, 'coach');
  const { page, context } = coach;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await coach.openFromMore('Members');
  await openMember(coach, 'Elena Muñoz');
  await coach.getButton('Show code').click();
  const code = await page.getByTestId('activation-code').innerText();

  await coach.getButton('Copy').click();
  await expect(coach.getButton('Copied')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    coach.getButton('Share').click(),
  ]);

  const sharedText = await readFile(await download.path(), 'utf8');
  expect(sharedText).toContain(`Club code: ${club.clubCode}`);
  expect(sharedText).toContain(`Activation code: ${code}`);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(sharedText);
});

test('an archived member is signed out, and signs in again once restored', async ({ signIn }) => {
  const club = await createClub('demo');
  const [admin, athlete] = await Promise.all([signIn(club, 'admin'), signIn(club, 'athlete')]);
  await admin.openFromMore('Members');
  await openMember(admin, 'Maya Okafor', 'máya');
  await admin.getButton('Archive member').click();
  await admin.getButton('Archive', { exact: true }).click();
  await expect(athlete.getButton('Sign in', { exact: true })).toBeVisible();

  await admin.getButton('Restore member').click();
  await expect(admin.getButton('Archive member')).toBeVisible();
  await athlete.submitSignIn(club.clubCode, club.emails.athlete, club.password);
  await athlete.waitForTabs();
});

test('hiding marks removes them from a phone that had cached them', async ({ signIn }) => {
  const club = await createClub('demo');
  const [coach, athlete] = await Promise.all([signIn(club, 'coach'), signIn(club, 'athlete')]);
  const progressTab = athlete.page.getByRole('tab', { name: 'Progress' });
  await progressTab.click();
  await expect.poll(() => hasStoredMarks(athlete)).toBe(true);

  await coach.openFromMore('Visibility');
  await coach.page.getByRole('switch', { name: 'Marks: Athlete' }).click();
  await expect.poll(() => hasStoredMarks(athlete)).toBe(false);

  await coach.page.getByRole('switch', { name: 'Attendance: Athlete' }).click();
  await expect(progressTab).toBeHidden();
  await expect(coach.getText('Attendance hidden from athletes')).toBeVisible();
  await coach.getButton('Undo').click();
  await expect(progressTab).toBeVisible();
});
