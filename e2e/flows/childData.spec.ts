import { createClub, openApiSession } from '../support/club';
import type { Device } from '../support/Device';
import { openLeaderboard } from '../support/leaderboards';
import { downloadExport, selectSubject } from '../support/marks';
import { expect, test } from '../support/test';

/** Returns everything that the app has stored on the device, as one string. */
function readStoredData({ page }: Device) {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open('keyval-store');
        openRequest.onsuccess = () => {
          const request = openRequest.result.transaction('keyval').objectStore('keyval').getAll();
          request.onsuccess = () => resolve(request.result.join('\n'));
        };
      }),
  );
}

test('acceptance 11: deleting a child’s data removes it everywhere and shows a receipt', async ({
  signIn,
}) => {
  const club = await createClub();
  const childId = (await openApiSession(club, 'athlete')).user.id;
  const coach = await signIn(club, 'coach');
  const isChildStored = async () => (await readStoredData(coach)).includes(childId);
  await coach.openTab('Almanac');
  await selectSubject(coach, 'athlete', 'Maya Okafor');
  await openLeaderboard(coach, 'attendance');
  await expect(coach.getText('Maya Okafor')).toBeVisible();
  await expect.poll(isChildStored).toBe(true);

  const guardian = await signIn(club, 'guardian');
  await guardian.openFromMore('Child data');
  await expect(guardian.getButton('Delete Maya’s data')).toBeDisabled();
  await guardian.getField('Type Maya Okafor to confirm').fill('Maya Okafor');
  await guardian.getButton('Delete Maya’s data').click();

  await expect(guardian.getText('Data deleted')).toBeVisible();
  await expect(guardian.getText(/^Receipt \w{4}-\w{4}$/)).toBeVisible();
  await expect(coach.page.getByText('Maya Okafor')).toHaveCount(0);
  await expect(coach.getText('Top 20')).toBeVisible();
  await expect.poll(isChildStored).toBe(false);
});

test('a guardian exports a child’s records', async ({ signIn }) => {
  const guardian = await signIn(await createClub(), 'guardian');
  await guardian.openFromMore('Child data');
  const file = await downloadExport(guardian, guardian.getButton('Export all records'));
  expect(file.toString()).toMatch(/^Marks,[\d-]+ [\d:]+,100 m · 12\.50/m);
});
