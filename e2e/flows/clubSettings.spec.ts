import { createClub } from '../support/club';
import { closeSheet } from '../support/clubScreens';
import type { Device } from '../support/Device';
import { expect, test } from '../support/test';

async function closeEditedSeasonSheet(admin: Device) {
  await admin.openFromMore('Club settings');
  await admin.getButton('Start a new season').click();
  await admin.getField('Season name').fill('Indoor');
  await admin.getButton('Close', { exact: true }).click();
}

test('closing an edited season asks first, and Keep editing keeps it to save', async ({
  signIn,
}) => {
  const admin = await signIn(await createClub('empty'), 'admin');
  await closeEditedSeasonSheet(admin);

  await admin.getButton('Keep editing').click();
  await admin.getButton('Save season').click();

  await expect(admin.page.getByRole('dialog')).toHaveCount(0);
  await expect(admin.getButton(/^Indoor/)).toBeVisible();
});

test('discarding an edited season closes its sheet and resets the form', async ({ signIn }) => {
  const admin = await signIn(await createClub('empty'), 'admin');
  await closeEditedSeasonSheet(admin);

  await admin.getButton('Discard', { exact: true }).click();
  await expect(admin.page.getByRole('dialog')).toHaveCount(0);

  await admin.getButton('Start a new season').click();
  await expect(admin.getField('Season name')).not.toHaveValue('Indoor');
  await closeSheet(admin);
});
