import { readData } from '@/api/client';

import { createClub, openApiSession } from '../support/club';
import { getOfflineBanner } from '../support/practice';
import { queueClipAndDrawing } from '../support/syncStatus';
import { expect, test } from '../support/test';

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
