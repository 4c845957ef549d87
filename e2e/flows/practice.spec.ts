import { readData } from '@/api/client';

import { createClub, expireSessions, openApiSession, type TestClub } from '../support/club';
import type { Device } from '../support/Device';
import {
  countStorageKeys,
  getOfflineBanner,
  getStatusCell,
  waitForStoredPull,
} from '../support/practice';
import { openStopwatch, pressMainButton } from '../support/stopwatch';
import { SimulatedPhone } from '../support/sync/SimulatedPhone';
import { expect, test } from '../support/test';

/** Returns a function that lists the statuses which the server has stored since this call. */
async function watchNewStatuses(club: TestClub) {
  const observer = await SimulatedPhone.signIn(await openApiSession(club, 'admin'));
  const seededRows = new Set(observer.getRows('attendance'));
  return async () =>
    (await observer.syncOrThrow())
      .getRows('attendance')
      .filter((row) => !seededRows.has(row))
      .map((row) => row.status)
      .sort();
}

async function waitForStoredChanges(device: Device, expectedCount: number) {
  await expect.poll(() => countStorageKeys(device, ':change:')).toBe(expectedCount);
}

test('acceptance 2: an offline roll call survives a force-close and syncs by itself', async ({
  signIn,
}) => {
  const club = await createClub('demo');
  const listNewStatuses = await watchNewStatuses(club);
  const coach = await signIn(club, 'coach');
  await waitForStoredPull(coach);
  await coach.goOffline();

  await getStatusCell(coach, 0, 'present').click();
  await getStatusCell(coach, 1, 'late').click();
  await getStatusCell(coach, 2, 'absent').click();
  await waitForStoredChanges(coach, 3);
  await coach.relaunchApp();
  await expect(getOfflineBanner(coach)).toContainText('Offline · 3 changes waiting');
  await expect(getStatusCell(coach, 1, 'late')).toBeChecked();

  await getOfflineBanner(coach).click();
  await coach.goOnline();

  await expect(coach.getText('0 changes waiting')).toBeVisible();
  expect(await listNewStatuses()).toEqual(['absent', 'late', 'present']);
});

test('a note typed offline survives a force-close and reaches another coach', async ({
  signIn,
}) => {
  const club = await createClub('demo');
  const coach = await signIn(club, 'coach');
  await waitForStoredPull(coach);
  await coach.goOffline();

  await coach.getButton(/^Notes/).click();
  await coach.getField('Your note').fill('Headwind on the back straight');
  await waitForStoredChanges(coach, 1);
  await coach.relaunchApp();
  await expect(getOfflineBanner(coach)).toContainText('1 change waiting');
  await coach.goOnline();
  await waitForStoredChanges(coach, 0);

  const admin = await signIn(club, 'admin');
  await admin.getButton(/^Notes/).click();
  await expect(admin.getText('Headwind on the back straight')).toBeVisible();
});

test('an expired session locks nothing, and signing in again sends the queue', async ({
  signIn,
}) => {
  const club = await createClub('demo');
  const listNewStatuses = await watchNewStatuses(club);
  const coach = await signIn(club, 'coach');
  await waitForStoredPull(coach);
  await coach.goOffline();
  await getStatusCell(coach, 0, 'late').click();

  await expireSessions(club, 'coach');
  await coach.goOnline();
  await expect(getOfflineBanner(coach)).toContainText('Sign in to sync');
  await getStatusCell(coach, 1, 'absent').click();
  await getOfflineBanner(coach).click();
  await coach.getField('Password').fill(club.password);
  await coach.getButton('Sign in', { exact: true }).click();

  await expect.poll(listNewStatuses).toEqual(['absent', 'late']);
  await expect(getStatusCell(coach, 1, 'absent')).toBeChecked();
  await expect(getOfflineBanner(coach)).toBeHidden();
});

test('a rejected change waits in Sync status until it is discarded or retried', async ({
  signIn,
}) => {
  const club = await createClub('demo');
  const listNewStatuses = await watchNewStatuses(club);
  const { api } = await openApiSession(club, 'admin');
  const setCoachAccess = (isVisible: boolean) =>
    readData(
      api.PATCH('/visibility', { body: { resource: 'attendance', role: 'coach', isVisible } }),
    );
  const coach = await signIn(club, 'coach');
  await waitForStoredPull(coach);
  await coach.goOffline();
  await getStatusCell(coach, 0, 'late').click();
  await getStatusCell(coach, 1, 'absent').click();

  await setCoachAccess(false);
  await coach.goOnline();
  await expect(getOfflineBanner(coach)).toContainText('2 changes failed');
  await expect(getStatusCell(coach, 0, 'late')).toBeHidden();

  await setCoachAccess(true);
  await getOfflineBanner(coach).click();
  await coach.getButton('Discard').first().click();
  await coach.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(coach.getText('1 change failed')).toBeVisible();
  await coach.getButton('Retry', { exact: true }).click();

  await expect(coach.getText('Everything is synced')).toBeVisible();
  expect(await listNewStatuses()).toEqual(['absent']);
});

test('a coach who loses marks and attendance is offered neither, and keeps the notes', async ({
  signIn,
}) => {
  const club = await createClub('demo');
  const { api } = await openApiSession(club, 'admin');
  const coach = await signIn(club, 'coach');
  await waitForStoredPull(coach);
  await openStopwatch(coach);
  await pressMainButton(coach, 'start');

  for (const resource of ['attendance', 'marks'] as const)
    await readData(
      api.PATCH('/visibility', { body: { resource, role: 'coach', isVisible: false } }),
    );

  await expect(coach.getText(coach.t('marks.hiddenTitle'))).toBeVisible();
  await coach.goBack();
  await expect(coach.page.getByRole('button')).toHaveText([/Today/, /Notes/]);
  await expect(coach.page.getByRole('radio')).toHaveCount(0);
});

test('a meet opened from the picker has a roll call without Late', async ({ signIn }) => {
  const club = await createClub('demo');
  const { api } = await openApiSession(club, 'coach');
  const { items: events } = await readData(api.GET('/events'));
  const lastMeet = events
    .filter((event) => event.kind === 'meet' && Date.parse(event.endsAt) < Date.now())
    .sort((a, b) => Date.parse(b.startsAt) - Date.parse(a.startsAt))[0]!;
  const coach = await signIn(club, 'coach');

  await coach.page.getByTestId('event-picker').click();
  await coach.page.getByRole('dialog').getByLabel('Search').fill(lastMeet.title);
  await coach.page.getByRole('radio', { name: lastMeet.title }).first().click();

  await expect(coach.page.getByRole('heading', { name: 'Meet', exact: true })).toBeVisible();
  await expect(getStatusCell(coach, 0, 'present')).toBeVisible();
  await expect(getStatusCell(coach, 0, 'late')).toBeHidden();
});
