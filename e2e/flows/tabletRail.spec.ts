import { createClub } from '../support/club';
import { VIEWPORTS } from '../support/environment';
import { expect, test } from '../support/test';

test('the rail leaves a form for another tab once its input is discarded', async ({ signIn }) => {
  const admin = await signIn(await createClub('empty'), 'admin', { viewport: VIEWPORTS.tablet });
  const selectedTab = admin.page.getByRole('tab', { selected: true });
  await admin.openFromMore('Members');
  await admin.getButton('Add member').click();
  await admin.page.getByRole('textbox').first().fill('Nia Abara');
  await expect(selectedTab).toContainText('More');

  await admin.openTab('Schedule');
  await admin.getButton('Discard', { exact: true }).click();

  await expect(selectedTab).toContainText('Schedule');
});
