import { readData } from '@/api/client';

import { createClub, listMail, openApiSession } from '../support/club';
import { expect, test } from '../support/test';

test('wrong credentials show an inline error and keep the typed values', async ({ openDevice }) => {
  const club = await createClub('empty');
  const device = await openDevice();
  await device.submitSignIn(club.clubCode, club.emails.admin, 'wrong password');

  await expect(device.page.getByRole('alert')).toContainText('don’t match');
  await expect(device.getField('Password')).toHaveValue('wrong password');
});

test('a member of two clubs picks one and can switch to the other', async ({ openDevice }) => {
  const club = await createClub();
  const secondClub = await createClub('demo', {
    name: 'Harbor Track Club',
    coachEmail: club.emails.coach,
  });
  const device = await openDevice();
  await device.submitSignIn(club.clubCode, club.emails.coach, club.password);
  await device.page.getByRole('radio', { name: 'Harbor Track Club' }).click();
  await device.openTab('More');
  await expect(device.getText(`Club code ${secondClub.clubCode}`)).toBeVisible();

  await device.getButton('Switch club').click();
  await device.page.getByRole('radio', { name: 'Riverside Striders' }).click();
  await expect(device.page.getByRole('tab', { name: 'Practice', selected: true })).toBeVisible();
  await device.openTab('More');
  await expect(device.getText(`Club code ${club.clubCode}`)).toBeVisible();
});

test('a mailed code replaces a forgotten password', async ({ openDevice }) => {
  const club = await createClub('empty');
  const device = await openDevice();
  await device.getButton('Forgot password').click();
  await device.getField('Club code').fill(club.clubCode);
  await device.getField('Email').fill(club.emails.admin);
  await device.getButton('Email me a code').click();

  await expect.poll(() => listMail(club.emails.admin)).toHaveLength(1);
  const [{ text }] = await listMail(club.emails.admin);
  await device.getField('Code from the email').fill(text.match(/^\w{4}-\w{4}$/m)[0]);
  await device.getField('New password').fill('a new password');
  await device.getButton('Save and sign in').click();
  await device.waitForTabs();

  await expect(
    openApiSession({ ...club, password: 'a new password' }, 'admin'),
  ).resolves.toHaveProperty('token');
});

test('a language change is saved on the server', async ({ signIn }) => {
  const club = await createClub('empty');
  const { api } = await openApiSession(club, 'admin');
  const device = await signIn(club, 'admin');
  await device.openFromMore('Settings');
  await device.page.getByRole('radio', { name: 'Español' }).click();

  await expect.poll(async () => (await readData(api.GET('/members'))).items[0].locale).toBe('es');
});
