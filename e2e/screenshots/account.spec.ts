import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import { expect, test } from '../support/test';

for (const locale of LOCALES) {
  test(`sign-in screens in ${locale}`, async ({ openDevice }) => {
    const club = await createClub('demo');
    await createClub('demo', { name: 'Harbor Track Club', coachEmail: club.emails.coach });
    const device = await openDevice({ locale });
    const { t, page } = device;

    await device.submitSignIn(club.clubCode, club.emails.coach, 'wrong password');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(device, 'account-sign-in-error');

    await device.getButton(t('auth.haveCode')).click();
    await captureScreen(device, 'account-activation');
    await device.goBack();

    await device.getButton(t('auth.forgotPassword')).click();
    await captureScreen(device, 'account-forgot-password');
    await device.goBack();

    await device.submitSignIn(club.clubCode, club.emails.coach, club.password);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(device, 'account-club-picker');
  });

  test(`settings in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'admin', { locale });
    await device.openTab('More');
    await captureScreen(device, 'account-more-admin');

    await device.getButton(device.t('more.settings'), { exact: true }).click();
    await expect(device.getButton(device.t('settings.signOut'))).toBeVisible();
    await captureScreen(device, 'account-settings');

    await device.getButton(device.t('auth.change.title')).click();
    await captureScreen(device, 'account-change-password');
  });
}
