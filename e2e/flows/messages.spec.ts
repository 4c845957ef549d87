import { randomUUID } from 'node:crypto';

import { readData } from '@/api/client';

import { createClub, openApiSession, type TestClub } from '../support/club';
import { launchAppFromPush, tapPush, waitForPush, waitForPushRegistration } from '../support/push';
import { expect, test } from '../support/test';

async function sendDirectMessage(club: TestClub, athleteName: string, body: string) {
  const { api } = await openApiSession(club, 'admin');
  const { items } = await readData(api.GET('/members'));
  const recipientId = items.find((member) => member.name === athleteName)!.id;
  await api.POST('/messages', { body: { id: randomUUID(), recipientId, body } });
}

test('acceptance 7: the coach sees 1 read and 1 vote once an athlete answers a club poll', async ({
  signIn,
}) => {
  const club = await createClub('demo');
  const [coach, athlete] = await Promise.all([signIn(club, 'coach'), signIn(club, 'athlete')]);
  const question = 'Pizza or tacos after the meet?';

  await coach.openTab('Messages');
  await coach.getButton('New message').click();
  await coach.getField('Message').fill(question);
  await coach.getButton('Add a poll').click();
  await coach.getField('Option 1').fill('Pizza');
  await coach.getField('Option 2').fill('Tacos');
  await coach.getButton('Attach poll').click();
  await coach.getButton('Send message').click();
  await coach.getButton(question).click();
  await expect(coach.getText('Read by 0 of 24')).toBeVisible();

  await athlete.getButton(question).click();
  await expect(coach.getText('Read by 1 of 24')).toBeVisible();
  await athlete.page.getByRole('radio', { name: 'Tacos' }).click();
  await expect(coach.getText('Open poll · 1 vote')).toBeVisible();
  await expect(coach.getButton('Tacos, 1 vote')).toBeVisible();
  await expect(coach.getText('Maya Okafor')).toBeVisible();

  await test.step('closing the poll locks the options of the athlete', async () => {
    await coach.getButton('Close poll').click();
    await coach.page.getByRole('dialog').getByRole('button', { name: 'Close poll' }).click();
    await expect(athlete.getText('Poll closed')).toBeVisible();
    await expect(athlete.page.getByRole('radio', { name: 'Pizza' })).toBeDisabled();
  });
});

test('a draft survives a lost response and a restart, and its retry makes no duplicate', async ({
  signIn,
}) => {
  const club = await createClub('empty');
  const admin = await signIn(club, 'admin');
  await admin.openTab('Messages');
  await admin.getButton('Write a message').click();
  await admin.getField('Message').fill('Bus leaves at 7.');
  await admin.page.route('**/messages', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await admin.getButton('Send message').click();
  await expect(admin.getText(admin.t('common.errors.network'))).toBeVisible();

  await admin.relaunchApp();
  await admin.openTab('Messages');
  await expect(admin.getButton('Bus leaves at 7.')).toBeVisible();
  await admin.getButton('New message').click();
  await expect(admin.getField('Message')).toHaveValue('Bus leaves at 7.');
  await admin.getButton('Send message').click();

  await expect(admin.getText('Message sent')).toBeVisible();
  await admin.getButton('New message').click();
  await expect(admin.getField('Message')).toHaveValue('');
  const { api } = await openApiSession(club, 'admin');
  expect((await readData(api.GET('/messages'))).items).toHaveLength(1);
});

test('the Locker catches up after a drop, and opening a note clears its unread count', async ({
  signIn,
}) => {
  const club = await createClub('demo');
  const guardian = await signIn(club, 'guardian');
  const childTab = guardian.page.getByRole('radio', { name: /^Theo/ });
  await childTab.click();
  await expect(childTab).toContainText('1 unread');

  await guardian.goOffline();
  await sendDirectMessage(club, 'Theo Okafor', 'Great takeoff today.');
  await guardian.goOnline();
  await expect(childTab).toContainText('2 unread');

  await guardian.getButton('Great takeoff today.').click();
  await guardian.goBack();
  await expect(childTab).toContainText('1 unread');
});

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
