import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import { holdRequests } from '../support/holdRequests';
import { getStatusCell, waitForStoredPull } from '../support/practice';
import { expect, test } from '../support/test';

for (const locale of LOCALES) {
  test(`roll call in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'coach', { locale });
    const { t, page } = device;
    await waitForStoredPull(device);
    await device.goOffline();
    for (const [rowIndex, status] of (['present', 'late', 'absent', 'present'] as const).entries())
      await getStatusCell(device, rowIndex, status).click();
    await captureScreen(device, 'practice-offline');

    await getStatusCell(device, 9, 'present').click();
    await device.getButton(t('practice.markRestPresent')).click();
    await captureScreen(device, 'practice-scrolled');

    await device.getButton(new RegExp(`^${t('practice.notes.title')}`)).click();
    await device.getField(t('practice.notes.own')).fill('6 × 200 m, 3 min');
    await captureScreen(device, 'practice-notes');
    await device.goBack();

    await page.getByTestId('event-picker').click();
    await captureScreen(device, 'practice-picker');
    await page.getByRole('dialog').getByRole('radio').nth(1).click();
    await captureScreen(device, 'practice-past-event');
  });

  test(`practice loading, error and empty states in ${locale}`, async ({ openDevice }) => {
    const club = await createClub('empty');
    const device = await openDevice({ locale });
    const { t, context } = device;
    const failPull = await holdRequests(device, '/sync/changes*');
    await device.submitSignIn(club.clubCode, club.emails.admin, club.password);
    await device.waitForTabs();
    await captureScreen(device, 'practice-loading');

    failPull();
    await expect(device.getText(t('sync.loadFailed'))).toBeVisible();
    await captureScreen(device, 'practice-error');

    await context.unrouteAll();
    await device.relaunchApp();
    await expect(device.getButton(t('practice.start'))).toBeVisible();
    await captureScreen(device, 'practice-none-today');

    await device.getButton(t('practice.start')).click();
    await expect(device.getText(t('practice.noAthletes'))).toBeVisible();
    await captureScreen(device, 'practice-no-athletes');
  });
}
