import { readData } from '@/api/client';

import { createClub, openApiSession } from '../support/club';
import { getOfflineBanner } from '../support/practice';
import { queueClipAndDrawing } from '../support/syncStatus';
import { expect, test } from '../support/test';
import { attachFiles, MISLABELED_PHOTO, openStaffTimeline, startPost } from '../support/timeline';

test('a clip and a drawing made offline are counted and listed until they are sent', async ({
  signIn,
}) => {
  test.slow();
  const club = await createClub('demo');
  const coach = await signIn(club, 'coach');
  await queueClipAndDrawing(coach, 'Takeoff');

  await expect(getOfflineBanner(coach)).toContainText('Offline · 2 changes waiting');
  await getOfflineBanner(coach).click();
  await expect(coach.getText('Takeoff')).toBeVisible();
  await expect(coach.getText('Race stride · Circle')).toBeVisible();

  await coach.goOnline();
  await expect(coach.getText('Everything is synced')).toBeVisible();
  const { api } = await openApiSession(club, 'coach');
  expect((await readData(api.GET('/clips'))).items[0]).toMatchObject({ title: 'Takeoff' });
});

test('a refused post is edited from Sync status and then sent', async ({ signIn }) => {
  const club = await createClub('empty');
  const admin = await signIn(club, 'admin');
  await openStaffTimeline(admin);
  await startPost(admin, 'Saturday’s results');
  await attachFiles(admin, MISLABELED_PHOTO);
  await expect(admin.getButton('Remove attachment 1')).toBeVisible();
  await admin.getButton('Post to timeline').click();
  await expect(admin.page.getByTestId('pending-post')).toBeVisible();
  await admin.goBack();

  await getOfflineBanner(admin).click();
  await admin.getButton('Edit', { exact: true }).click();
  await admin.getButton('Remove attachment 1').click();
  await admin.getButton('Post to timeline').click();

  await expect(admin.getText('Everything is synced')).toBeVisible();
  const { api } = await openApiSession(club, 'admin');
  expect((await readData(api.GET('/posts'))).items).toMatchObject([{ body: 'Saturday’s results' }]);
});
