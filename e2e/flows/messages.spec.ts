import { readData } from '@/api/client';

import { createClub, openApiSession } from '../support/club';
import { VIEWPORTS } from '../support/environment';
import { linkCoachAsGuardian, sendDirectMessage } from '../support/messages';
import { expect, test } from '../support/test';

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

test('a tablet shows the selected message beside the list', async ({ signIn }) => {
  const coach = await signIn(await createClub('demo'), 'coach', { viewport: VIEWPORTS.tablet });
  const pane = coach.page.getByTestId('message-pane');
  await coach.openTab('Messages');
  await expect(pane).toContainText('Read by 21 of 24');

  await coach.getButton('Bring spikes').click();

  await expect(pane).toContainText('Read by 19 of 24');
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

test('a coach who is a parent votes in the Locker of their child', async ({ signIn }) => {
  const club = await createClub('demo');
  await linkCoachAsGuardian(club, 'Maya Okafor');
  const coach = await signIn(club, 'coach');
  await coach.openFromMore('Locker');
  await expect(coach.getText('Maya’s Locker')).toBeVisible();

  await coach.page.getByRole('radio', { name: 'With my family' }).click();

  await expect(coach.page.getByRole('radio', { name: 'With my family, 7 votes' })).toBeChecked();
});
