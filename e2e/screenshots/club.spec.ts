import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import { closeSheet, openMember, pickSheetOption, submitForm } from '../support/clubScreens';
import { holdRequests } from '../support/holdRequests';
import { expect, test } from '../support/test';

for (const locale of LOCALES) {
  test(`members in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'admin', { locale });
    const { t, page } = device;
    await device.openFromMore(t('more.members.title'));
    await expect(page.getByTestId('member-row').first()).toBeVisible();
    await captureScreen(device, 'club-members');
    await device.getButton(t('members.invite.title')).click();
    await captureScreen(device, 'club-members-invitations');
    await closeSheet(device);
    await device.getField(t('members.search')).fill('Zatopek');
    await captureScreen(device, 'club-members-no-matches');

    await device.getButton(t('members.add'), { exact: true }).click();
    await device.getField(t('members.email')).fill('nia.example.org');
    await submitForm(device);
    await captureScreen(device, 'club-member-editor');
    await device.goBack();
    await device.getButton(t('common.discard'), { exact: true }).click();

    await openMember(device, 'Elena Muñoz', 'elena munoz');
    await captureScreen(device, 'club-member-detail');
    await device.getButton(t('members.code.show')).click();
    await expect(page.getByTestId('activation-code')).toBeVisible();
    await captureScreen(device, 'club-member-code');
    await closeSheet(device);
    await device.getButton(t('members.archive.open')).click();
    await captureScreen(device, 'club-member-archive');
    await device.getButton(t('members.archive.confirm'), { exact: true }).click();
    await expect(device.getButton(t('members.archive.restore'))).toBeVisible();
    await captureScreen(device, 'club-member-archived');
    await device.goBack();

    await openMember(device, 'Dana Reyes');
    await device.getButton(t('members.children.link')).click();
    await captureScreen(device, 'club-member-link');
    await pickSheetOption(device, 'Bree Novak');
    await expect(device.getText(t('members.linked'))).toBeVisible();
    await device.goBack();
    await device.goBack();
    await captureScreen(device, 'club-more-staff-parent');
  });

  test(`visibility and club settings in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'admin', { locale });
    const { t, page } = device;
    await device.openFromMore(t('more.visibility.title'));
    await page
      .getByRole('switch', {
        name: `${t('club.visibility.resources.attendance')}: ${t('common.roles.athlete')}`,
      })
      .click();
    await expect(device.getButton(t('common.undo'))).toBeVisible();
    await captureScreen(device, 'club-visibility');
    await device.goBack();

    await device.openFromMore(t('more.clubSettings.title'));
    await captureScreen(device, 'club-settings');
    await device.getButton(`${t('club.timeZone')}: `).click();
    await captureScreen(device, 'club-time-zones');
    await device.getField(t('common.search')).fill('bogotá');
    await pickSheetOption(device, 'Bogota');
    await captureScreen(device, 'club-settings-edited');
    await submitForm(device);
    await expect(device.getText(t('club.saved'))).toBeVisible();

    await device.getButton(t('club.seasons.start')).click();
    await captureScreen(device, 'club-new-season');
    await device.getField(t('club.seasons.name')).fill('Outdoor');
    await device.getButton(t('common.close'), { exact: true }).click();
    await expect(device.getButton(t('common.keepEditing'))).toBeVisible();
    await captureScreen(device, 'club-season-discard');
  });

  test(`a coach’s club screens in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'coach', { locale });
    const { t } = device;
    await device.openFromMore(t('more.visibility.title'));
    await captureScreen(device, 'club-visibility-coach');
    await device.goBack();

    await device.openFromMore(t('more.members.title'));
    await openMember(device, 'Bree Novak');
    await captureScreen(device, 'club-member-detail-coach');
    await device.getButton(t('common.edit'), { exact: true }).click();
    await device.goOffline();
    await submitForm(device);
    await expect(device.getText(t('common.errors.network'))).toBeVisible();
    await captureScreen(device, 'club-member-editor-coach-offline');
  });

  test(`club screens that are loading, failed or empty in ${locale}`, async ({ openDevice }) => {
    const club = await createClub('empty');
    const device = await openDevice({ locale });
    const { t } = device;
    const failPull = await holdRequests(device, '/sync/changes*');
    await device.submitSignIn(club.clubCode, club.emails.admin, club.password);
    await device.openFromMore(t('more.members.title'));
    await captureScreen(device, 'club-members-loading');

    failPull();
    await expect(device.getText(t('sync.loadFailed'))).toBeVisible();
    await captureScreen(device, 'club-members-error');

    await device.context.unrouteAll();
    await device.relaunchApp();
    await device.openFromMore(t('more.members.title'));
    await expect(device.getText(t('practice.noAthletes'))).toBeVisible();
    await captureScreen(device, 'club-members-empty');
    await device.goBack();
    await device.openFromMore(t('more.dataExport.title'));
    await captureScreen(device, 'club-export-empty');
  });
}
