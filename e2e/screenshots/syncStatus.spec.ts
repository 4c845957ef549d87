import type { SyncChange } from '@/api/schema';

import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import { openScheduleList, submitForm } from '../support/clubScreens';
import { API_URL } from '../support/environment';
import { getOfflineBanner, getStatusCell, waitForStoredPull } from '../support/practice';
import { queueClipAndDrawing } from '../support/syncStatus';
import { expect, test } from '../support/test';
import { attachFiles, MISLABELED_PHOTO, openStaffTimeline, startPost } from '../support/timeline';

for (const locale of LOCALES) {
  test(`sync status of a roll call in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'coach', { locale });
    const { t, context } = device;
    await waitForStoredPull(device);
    await device.goOffline();
    for (const [rowIndex, status] of (['present', 'late', 'absent', 'present'] as const).entries())
      await getStatusCell(device, rowIndex, status).click();
    await getOfflineBanner(device).click();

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

    await context.route(`${API_URL}/sync/changes*`, (route) =>
      route.fulfill({ status: 401, json: { code: 'session_expired' } }),
    );
    await device.relaunchApp();
    await device.openFromMore(t('more.syncStatus'));
    await expect(device.getButton(t('sync.signInAgain'))).toBeVisible();
    await captureScreen(device, 'sync-status-expired');
  });

  test(`sync status of a refused slot edit in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'coach', { locale });
    const { t, page, context } = device;
    await openScheduleList(device);
    await device.getButton('County Championships').click();
    await device.getButton(t('common.edit'), { exact: true }).click();
    await device.getField(t('schedule.slots.label', { number: 1 })).fill('Tent and chairs');
    await context.route(`${API_URL}/events/*/signup-slots`, (route) =>
      route.fulfill({ status: 422, json: { code: 'too_many_slots' } }),
    );
    await submitForm(device);
    await expect(device.getText(t('schedule.signup.refusedTitle'))).toBeVisible();
    await device.goBack();
    await getOfflineBanner(device).click();
    await device.getButton(t('common.discard')).click();
    await captureScreen(device, 'sync-status-discard');

    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.discard') })
      .click();
    await expect(device.getText(t('sync.allSynced'))).toBeVisible();
  });

  test(`sync status of uploads and drawings in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'coach', { locale });
    const { t } = device;
    await queueClipAndDrawing(device, 'Takeoff');
    await openStaffTimeline(device);
    await startPost(device, 'Saturday’s results');
    await attachFiles(device, MISLABELED_PHOTO);
    await expect(device.getButton(t('timeline.compose.removeFile', { number: 1 }))).toBeVisible();
    await device.getButton(t('timeline.compose.submit'), { exact: true }).click();
    await expect(device.page.getByTestId('pending-post')).toBeVisible();
    await device.goBack();
    await getOfflineBanner(device).click();
    await captureScreen(device, 'sync-status-offline');

    await device.goOnline();
    await expect(device.getText(t('sync.failedCount', { count: 1 }))).toBeVisible();
    await captureScreen(device, 'sync-status-refused-post');
    await device.goBack();
    await captureScreen(device, 'sync-status-failed-banner');
  });
}
