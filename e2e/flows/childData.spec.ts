import { readData } from '@/api/client';

import { createClub, openApiSession } from '../support/club';
import type { Device } from '../support/Device';
import { openLeaderboard, selectLeaderboard } from '../support/leaderboards';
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
  await selectSubject(coach, 'discipline', '100 m');
  await expect(coach.getText('12.50').first()).toBeVisible();
  await openLeaderboard(coach, 'improvement');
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
  await expect.poll(() => readStoredData(guardian)).not.toContain(childId);

  for (const kind of ['attendance', 'miles', 'improvement'] as const) {
    await selectLeaderboard(coach, kind);
    await expect(coach.page.getByRole('listitem').first()).toBeVisible();
    await expect(coach.page.getByText('Maya Okafor')).toHaveCount(0);
  }
});

test('a coach whose only child was deleted opens and shares the receipt', async ({ signIn }) => {
  const club = await createClub();
  const childId = (await openApiSession(club, 'athlete')).user.id;
  const { api, user } = await openApiSession(club, 'coach');
  const admin = await openApiSession(club, 'admin');
  await readData(
    admin.api.PUT('/members/{id}/guardians/{guardianId}', {
      params: { path: { id: childId, guardianId: user.id } },
    }),
  );
  await readData(
    api.POST('/children/{id}/deletion', {
      params: { path: { id: childId } },
      body: { confirmationName: 'Maya Okafor' },
    }),
  );

  const coach = await signIn(club, 'coach');
  await coach.openFromMore('Child data');
  await coach.getButton(/Receipt \w{4}-\w{4}/).click();
  const receipt = await downloadExport(coach, coach.getButton('Share receipt'));
  expect(receipt.toString()).toMatch(/^Clips: 2$/m);
});

test('a guardian opens a clip of the child that was never shared', async ({ signIn }) => {
  const guardian = await signIn(await createClub(), 'guardian');
  await guardian.openFromMore('Child data');
  await guardian.getButton('Clips').click();
  await guardian.getButton('Practice stride').click();
  await expect
    .poll(() =>
      guardian.page.locator('video').evaluate((video: HTMLVideoElement) => video.duration),
    )
    .toBeGreaterThan(0);
});

test('a guardian exports a child’s records', async ({ signIn }) => {
  const guardian = await signIn(await createClub(), 'guardian');
  await guardian.openFromMore('Child data');
  const file = await downloadExport(guardian, guardian.getButton('Export all records'));
  expect(file.toString()).toMatch(/^Marks,[\d-]+ [\d:]+,100 m · 12\.50/m);
});
