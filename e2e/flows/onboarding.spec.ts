import { randomUUID } from 'node:crypto';

import { listMail } from '../support/club';
import type { Device } from '../support/Device';
import { pickDocuments } from '../support/imports';
import { runOperatorCommand } from '../support/operatorCommand';
import { expect, test } from '../support/test';

/** `instructions` is the output of create-club or the text of an invitation mail. */
async function activateAccount(device: Device, instructions: string) {
  await device.getButton('I have an activation code').click();
  for (const label of ['Club code', 'Email', 'Activation code'])
    await device.getField(label).fill(new RegExp(`${label}: (.+)`, 'i').exec(instructions)![1]!);
  await device.getField('New password').fill('a new password');
  await device.getButton('Activate and sign in').click();
  await device.waitForTabs();
}

test('a club goes from create-club through import and invitation to a guardian who sees both children', async ({
  openDevice,
}) => {
  test.slow(true, 'The command is compiled on its first run.');
  const code = randomUUID().slice(0, 8);
  const guardianEmail = `grace@${code}.example`;
  const output = await runOperatorCommand('create-club', {
    name: 'Harbor Track Club',
    code,
    'time-zone': 'America/Denver',
    'season-start': '2027-03-01',
    'season-end': '2027-07-31',
    'admin-name': 'Dana Reyes',
    'admin-email': `dana@${code}.example`,
  });
  const admin = await openDevice();
  await activateAccount(admin, output);

  await admin.openFromMore('Import roster');
  await pickDocuments(admin, 'Choose a file', {
    'roster.csv': [
      'Name,Email,Role,Guardian name,Guardian email',
      `Maya Okafor,,Athlete,Grace Okafor,${guardianEmail}`,
      `Theo Okafor,,Athlete,Grace Okafor,${guardianEmail}`,
    ].join('\n'),
  });
  await admin.getButton(/^Import \d members/).click();
  await admin.getButton('View members').click();
  await admin.getButton('Send invitations').click();
  await admin.getButton('Send 1 invitation').click();

  await expect.poll(() => listMail(guardianEmail)).toHaveLength(1);
  const [invitation] = await listMail(guardianEmail);
  const guardian = await openDevice();
  await activateAccount(guardian, invitation!.text);
  await expect(guardian.page.getByRole('radio', { name: /Maya|Theo/ })).toHaveText([
    /Maya/,
    /Theo/,
  ]);
});
