import { readData } from '@/api/client';

import { createClub, openApiSession } from '../support/club';
import { openLeaderboard, selectPreviousSeason } from '../support/leaderboards';
import { expect, test } from '../support/test';

test('a meet’s offline roll call earns its miles once it syncs', async ({ signIn }) => {
  const club = await createClub('demo');
  const { api } = await openApiSession(club, 'admin');
  const startsAt = new Date().toISOString();
  await readData(
    api.POST('/events', {
      body: {
        kind: 'meet',
        title: 'Coastal Games',
        startsAt,
        endsAt: startsAt,
        milesFromHome: 500,
      },
    }),
  );
  const coach = await signIn(club, 'coach');
  await coach.page.getByTestId('event-picker').click();
  await coach.page.getByRole('radio', { name: /^Coastal Games/ }).click();
  await coach.goOffline();

  await coach.page.getByRole('radio', { name: 'Ava Lindqvist: Present' }).click();
  await coach.goBack();
  await openLeaderboard(coach, 'miles');
  await expect(coach.getText('Couldn’t load the leaderboard')).toBeVisible();
  await coach.goOnline();

  // The seeded meets add up to 195 miles.
  await expect(coach.page.getByRole('listitem').filter({ hasText: '1st' })).toHaveText([
    /Ava Lindqvist.*[56]\d\d mi/,
  ]);
});

test('a guardian sees the rank of each child', async ({ signIn }) => {
  const guardian = await signIn(await createClub('demo'), 'guardian');
  await openLeaderboard(guardian, 'improvement');
  const ownRank = guardian.page.getByTestId('own-rank');
  await expect(ownRank).toHaveText(/Maya Okafor.* of \d+ · across 3 events5\.4%/);

  await ownRank.click();
  await guardian.page
    .getByRole('dialog')
    .getByRole('radio', { name: /Theo Okafor/ })
    .click();

  await expect(ownRank).toContainText('Theo Okafor');
});

test('an athlete without a rank in the chosen season is told why', async ({ signIn }) => {
  const athlete = await signIn(await createClub('demo'), 'athlete');
  await openLeaderboard(athlete, 'miles');
  await expect(athlete.page.getByTestId('own-rank')).toContainText('195 mi');

  await selectPreviousSeason(athlete);

  await expect(athlete.page.getByTestId('own-rank')).toContainText(
    'marked present at an away meet',
  );
});
