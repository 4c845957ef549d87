import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { readData } from '@/api/client';
import type { SignupSlotEdits } from '@/api/schema';
import { MAX_SLOT_COUNT } from '@/lib/schedule/slotEdits';

import { createClub, openApiSession } from '../support/club';
import {
  openScheduleList,
  pickDateTime,
  pickSheetOption,
  submitForm,
} from '../support/clubScreens';
import { getOfflineBanner } from '../support/practice';
import { expect, test } from '../support/test';

test('a weekly 4:30 PM practice keeps its time across daylight saving and on a phone in another zone', async ({
  signIn,
}) => {
  const club = await createClub('empty');
  // Chicago changes its clocks between March 8 and March 14.
  const nextYear = new Date().getFullYear() + 1;
  const editor = await signIn(club, 'admin', { timezoneId: 'Europe/Madrid' });
  await editor.openTab('Schedule');
  await editor.getButton('Add the first event').click();
  await pickDateTime(editor, 'Date', `${nextYear}-03-01`);
  await editor.page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await pickDateTime(editor, 'Until', `${nextYear}-03-15`);
  await submitForm(editor);

  const { api } = await openApiSession(club, 'admin');
  const listStarts = async () =>
    (await readData(api.GET('/events'))).items.map(({ startsAt }) => startsAt);
  await expect
    .poll(listStarts)
    .toEqual(
      expect.arrayContaining([`${nextYear}-03-01T22:30:00Z`, `${nextYear}-03-15T21:30:00Z`]),
    );
  const reader = await signIn(club, 'admin', { timezoneId: 'Asia/Tokyo' });
  await openScheduleList(reader);
  await expect(reader.getButton(/4:30–6:00\sPM/)).toHaveText([
    /\D1Practice/,
    /\D8Practice/,
    /15Practice/,
  ]);
});

test('an admin moves and cancels the rest of a series, and undoes a delete', async ({ signIn }) => {
  const device = await signIn(await createClub('empty'), 'admin');
  const practices = device.getButton(/4:30–6:00\sPM/);
  await device.openTab('Schedule');
  await device.getButton('Add the first event').click();
  await device.page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await submitForm(device);
  await openScheduleList(device);

  await practices.nth(4).click();
  await device.getButton('Edit', { exact: true }).click();
  await device.getField('Location').fill('School gym');
  await device.page.getByRole('radio', { name: 'This and following' }).click();
  await submitForm(device);
  await expect(device.getText('5 events saved')).toBeVisible();
  await device.goBack();
  await expect(practices.filter({ hasText: 'School gym' })).toHaveCount(5);

  await practices.nth(6).click();
  await device.getButton('Cancel event').click();
  await pickSheetOption(device, 'This and following');
  await device.goBack();
  await expect(practices.filter({ hasText: 'Canceled' })).toHaveCount(3);

  await practices.nth(1).click();
  await device.getButton('Delete', { exact: true }).click();
  await pickSheetOption(device, 'Only this one');
  await expect(practices).toHaveCount(8);
  await device.getButton('Undo').click();
  await expect(practices).toHaveCount(9);
});

test('a meet and its slot, added offline before a restart, are claimed by a guardian for a child', async ({
  signIn,
}) => {
  const club = await createClub('demo');
  const coach = await signIn(club, 'coach');
  await openScheduleList(coach);
  await coach.goOffline();
  await coach.openFromMore('Add a meet');
  await coach.getField('Meet name').fill('Twilight Relays');
  await pickDateTime(
    coach,
    'Date',
    new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10),
  );
  await coach.getButton('Add a slot').click();
  await coach.getField('Slot 1').fill('Anchor leg');
  await submitForm(coach);
  await expect(coach.getText('Event saved')).toBeVisible();

  await coach.relaunchApp();
  await openScheduleList(coach);
  await expect(getOfflineBanner(coach)).toContainText('2 changes waiting');
  await getOfflineBanner(coach).click();
  await expect(coach.getText('Sign-up sheet · 1 slot')).toBeVisible();
  await coach.goBack();
  await coach.getButton('Twilight Relays').click();
  await expect(coach.getText('Slots saved on this phone')).toBeVisible();
  await coach.goOnline();
  await expect(coach.getText('Slots saved on this phone')).toBeHidden();

  const guardian = await signIn(club, 'guardian');
  await openScheduleList(guardian);
  await guardian.getButton('Twilight Relays').click();
  await guardian.getButton('Open the sign-up sheet').click();
  await guardian.getButton('Claim: Anchor leg').click();
  await guardian.page.getByRole('dialog').getByRole('button', { name: 'Theo' }).click();
  await expect(guardian.page.getByRole('dialog')).toContainText('Theo Okafor');
  await guardian.getButton('Release: Anchor leg').click();
  await expect(guardian.getButton('Claim: Anchor leg')).toBeVisible();
});

test('a refused slot edit is counted on More, and is sent by Retry in Sync status', async ({
  signIn,
}) => {
  const club = await createClub('empty');
  const { api } = await openApiSession(club, 'admin');
  const startsAt = new Date(Date.now() + 2 * 86_400_000).toISOString();
  const meet = await readData(
    api.POST('/events', {
      body: { kind: 'meet', title: 'Twilight Relays', location: '', startsAt, endsAt: startsAt },
    }),
  );
  const editSlots = (body: SignupSlotEdits) =>
    readData(api.PATCH('/events/{id}/signup-slots', { params: { path: { id: meet.id } }, body }));
  const slots = Array.from({ length: MAX_SLOT_COUNT }, () => ({
    id: randomUUID(),
    label: 'Timer',
  }));
  const device = await signIn(club, 'admin');
  await openScheduleList(device);
  await device.getButton('Twilight Relays').click();
  await device.getButton('Edit', { exact: true }).click();
  await device.getButton('Add a slot').click();
  await device.getField('Slot 1').fill('Tent');

  await editSlots({ savedSlots: slots, removedSlotIds: [] });
  await submitForm(device);
  await expect(device.getText('Your slot changes weren’t accepted')).toBeVisible();
  await device.goBack();
  await device.openTab('More');
  await expect(device.getButton(/^Sync status/)).toContainText('1 failed');

  await editSlots({ savedSlots: [], removedSlotIds: slots.map(({ id }) => id) });
  await device.getButton(/^Sync status/).click();
  await device.getButton('Retry', { exact: true }).click();
  await expect(device.getText('Everything is synced')).toBeVisible();
  expect((await readData(api.GET('/signup-slots'))).items).toMatchObject([{ label: 'Tent' }]);
});

test('an athlete shares the season as an .ics file with no signal', async ({ signIn }) => {
  const device = await signIn(await createClub('demo'), 'athlete');
  const shareButton = device.getButton(/season to your calendar/);
  await device.openTab('Schedule');
  await expect(shareButton).toBeVisible();
  await device.goOffline();

  const [download] = await Promise.all([device.page.waitForEvent('download'), shareButton.click()]);

  expect(download.suggestedFilename()).toMatch(/^Riverside Striders \d{4}\.ics$/);
  const calendar = await readFile(await download.path(), 'utf8');
  // The previous season has a meet of the same name.
  expect(calendar.match(/^SUMMARY:County Championships\r$/gm)).toHaveLength(1);
});
