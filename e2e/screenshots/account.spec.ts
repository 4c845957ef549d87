import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import { closeSheet, submitForm } from '../support/clubScreens';
import { waitForPushRegistration } from '../support/push';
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
    await device.goOffline();
    await device.getButton(t('auth.reset.submit')).click();
    await expect(device.getText(t('common.errors.network'))).toBeVisible();
    await captureScreen(device, 'account-forgot-password-offline');
    await device.goOnline();
    await device.getButton(t('auth.reset.submit')).click();
    await expect(device.getText(t('auth.reset.sentTitle'))).toBeVisible();
    await captureScreen(device, 'account-reset-code');
    await device.goBack();
    await device.goBack();

    await device.submitSignIn(club.clubCode, club.emails.coach, club.password);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(device, 'account-club-picker');
  });

  test(`an admin’s More and Settings in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'admin', { locale });
    const { t } = device;
    await device.openTab('More');
    await captureScreen(device, 'account-more-admin');

    await device.getButton(t('more.switchClub')).click();
    await captureScreen(device, 'account-switch-club');
    await device.getButton(t('auth.clubPicker.addClub')).click();
    await captureScreen(device, 'account-add-club');
    await device.goBack();

    await device.getButton(t('more.settings'), { exact: true }).click();
    await expect(device.getButton(t('settings.signOut'))).toBeVisible();
    await captureScreen(device, 'account-settings');
    await device.getButton(t('settings.signOut')).click();
    await captureScreen(device, 'account-sign-out');
    await closeSheet(device);

    await device.getButton(t('auth.change.title')).click();
    await device.getField(t('auth.newPassword')).fill('short');
    await submitForm(device);
    await captureScreen(device, 'account-change-password');
  });

  test(`a guardian’s More and Settings in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'guardian', { locale });
    const { t, page } = device;
    await device.openTab('More');
    await captureScreen(device, 'account-more-guardian');

    await waitForPushRegistration(device);
    await page.evaluate(() => {
      fakePushGateway.permission = 'denied';
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await device.getButton(t('more.settings'), { exact: true }).click();
    await expect(device.getButton(t('notifications.openSettings'))).toBeVisible();
    await captureScreen(device, 'account-settings-notifications-denied');
  });

  test(`an athlete’s More in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'athlete', { locale });
    await device.openTab('More');
    await captureScreen(device, 'account-more-athlete');
  });
}
