import { readData } from '@/api/client';

import { createClub, openApiSession } from '../support/club';
import { openAdminApi, sendDirectMessage } from '../support/messages';
import { launchAppFromPush, tapPush, waitForPush, waitForPushRegistration } from '../support/push';
import { expect, test } from '../support/test';

test('a push that launches the app opens the note of the right child', async ({ signIn }) => {
  const club = await createClub('demo');
  const guardian = await signIn(club, 'guardian');
  await expect(guardian.getText('Maya’s Locker')).toBeVisible();
  await waitForPushRegistration(guardian);
  await sendDirectMessage(club, 'Theo Okafor', 'Great takeoff today.');

  await launchAppFromPush(guardian, await waitForPush(guardian, 'Great takeoff today.'));

  await expect(guardian.getText('Coach note')).toBeVisible();
  await expect(guardian.getText('Great takeoff today.')).toBeVisible();
  await guardian.goBack();
  await expect(guardian.page.getByRole('radio', { name: /^Theo/ })).toBeChecked();
});

test('a push from the other club of a coach switches to that club', async ({ openDevice }) => {
  const club = await createClub('demo');
  const otherClub = await createClub('demo', {
    name: 'Harbor Track Club',
    coachEmail: club.emails.coach,
  });
  const coach = await openDevice();
  await coach.submitSignIn(club.clubCode, club.emails.coach, club.password);
  await coach.page.getByRole('dialog').getByText('Riverside Striders').click();
  await waitForPushRegistration(coach);
  const { api } = await openApiSession(otherClub, 'admin');
  await api.POST('/posts', { body: { body: 'The Harbor track is closed.', isAnnouncement: true } });

  await tapPush(coach, await waitForPush(coach, 'The Harbor track is closed.'));

  await expect(coach.getText('The Harbor track is closed.')).toBeVisible();
  await coach.goBack();
  await coach.openTab('Messages');
  await expect(coach.getText('Harbor Track Club')).toBeVisible();
});

// One test covers the three, because the server delays result and event pushes by 10 s.
test('clip, result and event pushes open their screens', async ({ signIn }) => {
  const club = await createClub('demo');
  const guardian = await signIn(club, 'guardian');
  await waitForPushRegistration(guardian);
  const { api, athleteId } = await openAdminApi(club, 'Theo Okafor');
  const [clips, disciplines, events] = await Promise.all([
    readData(api.GET('/clips')),
    readData(api.GET('/disciplines')),
    readData(api.GET('/events')),
  ]);
  const clip = clips.items.find(({ title }) => title === 'Practice stride')!;
  const disciplineId = disciplines.items.find(({ name }) => name === '400 m')!.id;
  const meet = events.items.find(
    ({ kind, startsAt }) => kind === 'meet' && Date.parse(startsAt) > Date.now(),
  )!;
  await api.PUT('/clips/{id}/shares/{athleteId}', { params: { path: { id: clip.id, athleteId } } });
  await api.POST('/marks', { body: { athleteId, disciplineId, eventId: meet.id, value: 58.31 } });
  await api.PUT('/events/{id}', {
    params: { path: { id: meet.id } },
    body: { ...meet, location: 'Harbor Stadium' },
  });

  await test.step('a result opens the chart of that child and discipline', async () => {
    await launchAppFromPush(guardian, await waitForPush(guardian, '58.31'));
    await expect(guardian.getButton('Switch child: Theo Okafor')).toBeVisible();
    await expect(guardian.page.getByTestId('season-best')).toContainText('58.31');
  });

  await test.step('a moved event opens with its new location', async () => {
    await tapPush(guardian, await waitForPush(guardian, 'Harbor Stadium'));
    await expect(guardian.getText('Harbor Stadium')).toBeVisible();
  });

  await test.step('a clip opens and counts as watched by that child', async () => {
    await tapPush(guardian, await waitForPush(guardian, clip.title));
    await expect(guardian.page.getByRole('heading', { name: clip.title })).toBeVisible();
    const getClip = () => readData(api.GET('/clips/{id}', { params: { path: { id: clip.id } } }));
    await expect.poll(getClip).toMatchObject({ watchedBy: [athleteId] });
  });
});

test('a tapped push keeps the reply that is being typed', async ({ signIn }) => {
  const club = await createClub('demo');
  const athlete = await signIn(club, 'athlete');
  await waitForPushRegistration(athlete);
  await athlete.openTab('Timeline');
  await athlete.getButton('5 replies').click();
  await athlete.getField('Write a reply').fill('Next stop');
  const { api } = await openApiSession(club, 'admin');
  await api.POST('/posts', { body: { body: 'The track is closed.', isAnnouncement: true } });

  await tapPush(athlete, await waitForPush(athlete, 'The track is closed.'));
  await expect(athlete.getText('The track is closed.')).toBeVisible();
  await athlete.goBack();

  await expect(athlete.getField('Write a reply')).toHaveValue('Next stop');
});
