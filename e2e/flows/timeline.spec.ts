import { createClub, openApiSession } from '../support/club';
import { tapPush, waitForPush, waitForPushRegistration } from '../support/push';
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

const FEED_PAGE_SIZE = 20;
const TRANSCODE_TIMEOUT_MS = 60_000;

test('acceptance 12: an announcement reaches a member by push and in the open feed', async ({
  signIn,
}) => {
  const body = 'Practice moves to the indoor track.';
  const club = await createClub();
  const guardian = await signIn(club, 'guardian');
  await waitForPushRegistration(guardian);
  await guardian.openTab('Timeline');
  await expect(getPost(guardian, RELAY_POST_TEXT)).toBeVisible();
  const coach = await signIn(club, 'coach');

  await openStaffTimeline(coach);
  await startPost(coach, body);
  await coach.page.getByRole('switch', { name: 'Announcement' }).click();
  await coach.getButton('Post and notify').click();

  const push = await waitForPush(guardian, body);
  expect(push.title).toBe('Announcement from Marcus Bell');
  await expect(getPost(guardian, body)).toBeVisible();
  await tapPush(guardian, push);
  await expect(guardian.page.getByRole('heading', { name: 'Announcement' })).toBeVisible();
  await expect(getPost(guardian, body)).toBeVisible();
});

test('an offline post with a photo and a video survives a force-close and then plays', async ({
  signIn,
}) => {
  const coach = await signIn(await createClub(), 'coach');
  await openStaffTimeline(coach);
  await coach.goOffline();
  await startPost(coach, 'Hurdle drills');
  await attachFiles(coach, [DEMO_PHOTO, DEMO_VIDEO]);
  await coach.getButton('Post to timeline').click();
  await expect(coach.getText('Waiting for connection')).toBeVisible();

  await coach.relaunchApp();
  await openStaffTimeline(coach);
  await expect(coach.getText('Waiting for connection')).toBeVisible();
  await coach.goOnline();

  await getPost(coach, 'Hurdle drills').getByRole('button', { name: 'Open photo 1 of 2' }).click();
  const photo = coach.page.getByRole('img', { name: 'Photo 1 of 2' }).locator('img').last();
  await expect(photo).toHaveJSProperty('naturalWidth', 1280);
  await coach.getButton('Next').click();
  await expect(coach.page.locator('video')).toHaveJSProperty('ended', true, {
    timeout: TRANSCODE_TIMEOUT_MS,
  });
});

test('a post with a refused file keeps its draft and can be corrected', async ({ signIn }) => {
  const coach = await signIn(await createClub(), 'coach');
  await openStaffTimeline(coach);
  await startPost(coach, 'Results are in');
  await attachFiles(coach, MISLABELED_PHOTO);
  await coach.getButton('Post to timeline').click();
  const pendingPost = coach.page.getByTestId('pending-post');
  await expect(pendingPost).toContainText('That file type isn’t supported');

  await coach.getButton('Edit').click();
  await coach.getButton('Remove attachment 1').click();
  await coach.getButton('Post to timeline').click();

  await expect(getPost(coach, 'Results are in')).toHaveCount(1);
  await expect(pendingPost).toHaveCount(0);
});

test('a reply whose response is lost keeps its draft and is not duplicated', async ({ signIn }) => {
  const athlete = await signIn(await createClub(), 'athlete');
  await athlete.openTab('Timeline');
  await athlete.getButton('5 replies').click();
  await expect(athlete.page.getByTestId('reply')).toHaveCount(5);
  await athlete.page.route('**/replies', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });

  await athlete.getField('Write a reply').fill('Next stop, state!');
  await athlete.getButton('Send reply').click();
  await expect(athlete.getText('We couldn’t reach your club’s server')).toBeVisible();
  await athlete.page.unrouteAll({ behavior: 'wait' });
  await athlete.getButton('Send reply').click();

  await expect(athlete.getField('Write a reply')).toHaveValue('');
  await expect(
    athlete.page.getByTestId('reply').filter({ hasText: 'Next stop, state!' }),
  ).toHaveCount(1);
});

test('a coach sees a reaction and a report live, and removes the reply', async ({ signIn }) => {
  const club = await createClub();
  const coach = await signIn(club, 'coach');
  await openStaffTimeline(coach);
  const guardian = await signIn(club, 'guardian');
  await guardian.openTab('Timeline');

  await guardian.getButton('Applause, 12').click();
  await expect(coach.getButton('Applause, 13')).toBeVisible();

  await guardian.getButton('5 replies').click();
  await guardian.getButton('Report reply from Caleb Brooks').click();
  await guardian.getButton('Report reply', { exact: true }).click();
  await coach.getButton('1 reported reply').click();
  await coach.getButton('Remove', { exact: true }).click();
  await coach.getButton('Remove reply').click();

  await expect(coach.getText('Nothing to review')).toBeVisible();
  await expect(coach.page.getByRole('dialog')).toHaveCount(0);
  await expect(guardian.page.getByTestId('reply')).toHaveCount(4);
});

test('scrolling the feed loads its second page', async ({ signIn }) => {
  const club = await createClub();
  const { api } = await openApiSession(club, 'admin');
  for (let index = 0; index < FEED_PAGE_SIZE; index++)
    await api.POST('/posts', { body: { body: `Update ${index}`, isAnnouncement: false } });
  const athlete = await signIn(club, 'athlete');
  await athlete.openTab('Timeline');
  await getPost(athlete, 'Update').first().hover();

  await expect(async () => {
    await athlete.page.mouse.wheel(0, 1500);
    expect(await getPost(athlete, RELAY_POST_TEXT).count()).toBe(1);
  }).toPass();
});

test('the viewer opens at the swiped photo and zooms on a double tap', async ({ signIn }) => {
  const athlete = await signIn(await createClub(), 'athlete');
  const { page } = athlete;
  await athlete.openTab('Timeline');
  await athlete.getButton('Open photo 1 of 4').hover();
  await page.mouse.wheel(330, 0);
  await athlete.getButton('Open photo 2 of 4').click();
  const photo = page.getByRole('img', { name: 'Photo 2 of 4' });
  await expect(photo).toBeInViewport({ ratio: 0.99 });

  await photo.dblclick();

  await expect(photo.getByTestId('zoomable-photo')).toHaveCSS(
    'transform',
    /^matrix\(2\.5, 0, 0, 2\.5,/,
  );
});
