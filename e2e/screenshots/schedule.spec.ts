import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import { openScheduleList, submitForm } from '../support/clubScreens';
import { expect, test } from '../support/test';

for (const locale of LOCALES) {
  test(`a guardian’s schedule in ${locale}`, async ({ openDevice }) => {
    const club = await createClub('demo');
    const device = await openDevice({ locale });
    const { t } = device;
    await captureQueryStates(device, {
      name: 'schedule',
      pathPattern: '/sync/changes*',
      async openScreen() {
        await device.submitSignIn(club.clubCode, club.emails.guardian, club.password);
        await device.openTab('Schedule');
      },
    });
    await expect(device.getButton('County Championships')).toBeVisible();
    await captureScreen(device, 'schedule-calendar');
    await openScheduleList(device);
    await captureScreen(device, 'schedule-list');
    await device.getButton('County Championships').first().click();
    await captureScreen(device, 'schedule-event');
    await device.getButton(t('schedule.signup.openSheet')).click();
    await expect(device.page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
    await device.getButton(`${t('schedule.signup.claim')}: Long jump`).click();
    await captureScreen(device, 'schedule-signup');
    await device.goOffline();
    await expect(device.getText(t('schedule.signup.needsSignal'))).toBeVisible();
    await captureScreen(device, 'schedule-signup-offline');
  });

  test(`a coach’s event in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'coach', { locale });
    const { t } = device;
    await openScheduleList(device);
    await device.getButton('County Championships').click();
    await captureScreen(device, 'schedule-event-staff');
    await device.goOffline();
    await device.getButton(t('common.edit'), { exact: true }).click();
    await captureScreen(device, 'schedule-editor-meet');
    await device.getField(t('schedule.slots.label', { number: 1 })).fill('Tent and chairs');
    await submitForm(device);
    await expect(device.getText(t('schedule.signup.unsentTitle'))).toBeVisible();
    await device.getButton(t('schedule.actions.cancel.label')).click();
    await device.getText(t('schedule.cancelled'), { exact: true }).scrollIntoViewIfNeeded();
    await captureScreen(device, 'schedule-event-cancelled');
    await device.goBack();
    await captureScreen(device, 'schedule-list-offline');
    await device.openFromMore(t('more.syncStatus'));
    await captureScreen(device, 'schedule-unsent-slots');
  });

  test(`an empty schedule in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('empty'), 'admin', { locale });
    const { t, page } = device;
    await device.openTab('Schedule');
    await expect(device.getButton(t('schedule.addFirst'))).toBeVisible();
    await captureScreen(device, 'schedule-empty');
    await device.getButton(t('schedule.addFirst')).click();
    await page.getByRole('switch', { name: t('schedule.editor.repeat') }).click();
    await device.getButton(t('schedule.slots.add')).click();
    await submitForm(device);
    await expect(device.getText(t('schedule.editor.checkFields'))).toBeVisible();
    await captureScreen(device, 'schedule-editor-practice');

    await device.getButton(t('schedule.slots.remove', { number: 1 })).click();
    await submitForm(device);
    await device.getText(t('common.today'), { exact: true }).click();
    await device.getButton(t('schedule.actions.cancel.label')).click();
    await captureScreen(device, 'schedule-series-scope');
  });
}
