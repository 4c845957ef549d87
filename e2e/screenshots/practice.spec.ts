import type { SyncChange } from '@/api/schema';

import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import { API_URL } from '../support/environment';
import { getOfflineBanner, getStatusCell, waitForStoredPull } from '../support/practice';
import { expect, test } from '../support/test';

for (const locale of LOCALES) {
  test(`practice and sync status in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'coach', { locale });
    const { t, page, context } = device;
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
    await device.goBack();

    await getOfflineBanner(device).click();
    await captureScreen(device, 'sync-status-offline');

    let rejectedId: string | undefined;
    await context.route(`${API_URL}/sync*`, (route) => {
      rejectedId ??= (route.request().postDataJSON() as SyncChange[])[0]!.clientId;
      const results = [{ clientId: rejectedId, status: 422, code: 'not_an_athlete' }];
      return route.fulfill({ json: { results, rows: {}, tombstones: [], serverTime: new Date() } });
    });
    await device.goOnline();
    await expect(device.getButton(t('common.discard'))).toBeVisible();
    await captureScreen(device, 'sync-status-failed');

    await context.unroute(`${API_URL}/sync*`);
    await device.getButton(t('common.retry'), { exact: true }).click();
    await expect(device.getText(t('sync.allSynced'))).toBeVisible();
    await captureScreen(device, 'sync-status-synced');
  });

  test(`practice loading, error and empty states in ${locale}`, async ({ openDevice }) => {
    const club = await createClub('empty');
    const device = await openDevice({ locale });
    const { t, context } = device;
    let failPull = () => {};
    const pullFailure = new Promise<void>((resolve) => (failPull = resolve));
    await context.route(`${API_URL}/sync/changes*`, (route) =>
      pullFailure.then(() => route.abort()),
    );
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
