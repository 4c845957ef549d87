import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import { expect, test } from '../support/test';
import {
  attachFiles,
  DEMO_PHOTO,
  DEMO_VIDEO,
  getPost,
  MISLABELED_PHOTO,
  openStaffTimeline,
  RELAY_POST_TEXT,
  startPost,
} from '../support/timeline';

for (const locale of LOCALES) {
  test(`timeline feed and moderation in ${locale}`, async ({ signIn }) => {
    const club = await createClub();
    const athlete = await signIn(club, 'athlete', { locale });
    const { t, page } = athlete;
    await captureQueryStates(athlete, {
      name: 'timeline',
      pathPattern: '/posts',
      openScreen: () => athlete.openTab('Timeline'),
    });
    await expect(getPost(athlete, RELAY_POST_TEXT).locator('img').first()).toBeVisible();
    await captureScreen(athlete, 'timeline-feed');

    await athlete.getButton(t('timeline.open.photo', { number: 1, total: 4 })).click();
    await expect(page.getByTestId('zoomable-photo').locator('img').first()).toBeVisible();
    await captureScreen(athlete, 'timeline-viewer');
    for (let number = 2; number <= 4; number++) {
      await athlete.getButton(t('timeline.viewer.next')).click();
      await expect(athlete.getText(`${number} / 4`)).toBeVisible();
    }
    await expect(page.locator('video')).toHaveJSProperty('ended', true);
    await captureScreen(athlete, 'timeline-viewer-video');
    await athlete.getButton(t('common.close')).click();

    await athlete.getButton(t('timeline.replyCount', { count: 5 })).click();
    await expect(page.getByTestId('reply')).toHaveCount(5);
    await captureScreen(athlete, 'timeline-post');

    await athlete.getButton(t('timeline.reportReply.label', { name: 'Caleb Brooks' })).click();
    await captureScreen(athlete, 'timeline-report');
    await athlete.getButton(t('timeline.reportReply.action'), { exact: true }).click();

    const coach = await signIn(club, 'coach', { locale });
    await openStaffTimeline(coach);
    const banner = coach.getButton(t('timeline.reports.banner', { count: 1 }));
    await expect(banner).toBeVisible();
    await captureScreen(coach, 'timeline-feed-staff');
    await banner.click();
    await captureScreen(coach, 'timeline-reported-replies');

    await coach.getButton(t('timeline.reports.openPost'), { exact: true }).click();
    await coach.getButton(t('timeline.removePost.action')).click();
    await coach.page
      .getByRole('dialog')
      .getByRole('button', { name: t('timeline.removePost.action') })
      .click();
    await expect(athlete.getText(t('timeline.removed.title'))).toBeVisible();
    await captureScreen(athlete, 'timeline-post-removed');
    await expect(coach.getText(t('timeline.reports.emptyTitle'))).toBeVisible();
    await captureScreen(coach, 'timeline-reported-replies-empty');
  });

  test(`timeline composer in ${locale}`, async ({ signIn }) => {
    const admin = await signIn(await createClub('empty'), 'admin', { locale });
    const { t } = admin;
    await openStaffTimeline(admin);
    await expect(admin.getText(t('timeline.empty.title'))).toBeVisible();
    await captureScreen(admin, 'timeline-empty');

    await admin.goOffline();
    await startPost(admin, 'Hurdle drills paid off today.');
    await admin.getButton(t('timeline.compose.takePhoto')).click();
    await expect(admin.getButton(t('media.permission.openSettings'))).toBeVisible();
    await captureScreen(admin, 'timeline-camera-denied');
    await admin.getButton(t('common.close')).click();

    await attachFiles(admin, [DEMO_PHOTO, DEMO_VIDEO]);
    await expect(admin.getText('0:04')).toBeVisible();
    await captureScreen(admin, 'timeline-compose');

    await attachFiles(admin, MISLABELED_PHOTO);
    await admin.getButton(t('timeline.compose.submit'), { exact: true }).click();
    await expect(admin.getText(t('media.upload.waiting'))).toBeVisible();
    await captureScreen(admin, 'timeline-pending');

    await admin.goOnline();
    await expect(admin.getButton(t('common.edit'))).toBeVisible();
    await captureScreen(admin, 'timeline-refused');
  });
}
