import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import {
  hideResource,
  openLeaderboard,
  selectLeaderboard,
  selectPreviousSeason,
} from '../support/leaderboards';
import { expect, test } from '../support/test';

for (const locale of LOCALES) {
  test(`leaderboards in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub(), 'guardian', { locale });
    const { page, t } = device;

    await openLeaderboard(device, 'improvement');
    for (const kind of ['improvement', 'attendance'] as const) {
      await selectLeaderboard(device, kind);
      await expect(device.getText(t(`leaderboards.${kind}.caption`))).toBeVisible();
      await captureScreen(device, `leaderboards-${kind}`);
    }

    await selectPreviousSeason(device);
    await expect(device.getText(t('leaderboards.emptyTitle'))).toBeVisible();
    await captureScreen(device, 'leaderboards-empty');

    // A handler that never answers leaves the request pending.
    await page.route('**/leaderboards/miles*', () => undefined);
    await selectLeaderboard(device, 'miles');
    await captureScreen(device, 'leaderboards-loading');

    await device.goOffline();
    await selectLeaderboard(device, 'improvement');
    await expect(device.getText(t('leaderboards.loadFailed'))).toBeVisible();
    await captureScreen(device, 'leaderboards-offline');
  });

  test(`a coach's leaderboards in ${locale}`, async ({ signIn }) => {
    const club = await createClub();
    const device = await signIn(club, 'coach', { locale });
    await openLeaderboard(device, 'miles');
    await expect(device.getText(device.t('leaderboards.miles.caption'))).toBeVisible();
    await captureScreen(device, 'leaderboards-miles');

    await hideResource(club, 'leaderboards', 'coach');
    await expect(device.getText(device.t('leaderboards.hiddenTitle'))).toBeVisible();
    await captureScreen(device, 'leaderboards-hidden');
  });
}
