import { readData } from '@/api/client';

import { createClub, openApiSession } from '../support/club';
import { getImportRows, pickDocuments, readRosterFixture } from '../support/imports';
import { expect, test } from '../support/test';

test('acceptance 1: a CSV of 3 athletes and 1 guardian previews 4 rows and lists 4 members', async ({
  signIn,
}) => {
  const device = await signIn(await createClub('empty'), 'admin');
  await device.openFromMore('Import roster');

  await pickDocuments(device, 'Choose a file', {
    'roster.csv': readRosterFixture('roster-minimal.csv'),
  });
  await expect(getImportRows(device)).toHaveCount(4);
  await device.getButton('Import 4 members').click();
  await device.getButton('View members').click();

  await expect(device.page.getByTestId('member-row').filter({ hasNotText: 'Admin' })).toHaveText([
    /Dana Quillfeather/,
    /Imani Okonwell/,
    /Mateo Arriazul/,
    /Nora Quillfeather/,
  ]);
});

test('corrections, a skip and parents’ emails decide what a roster import stores', async ({
  signIn,
}) => {
  const club = await createClub('empty');
  const device = await signIn(club, 'admin');
  await device.openFromMore('Import roster');
  await pickDocuments(device, 'Choose a file', {
    'team.csv': readRosterFixture('roster-sportsengine.csv'),
  });
  await expect(getImportRows(device, 'Same email as row')).toHaveCount(2);

  await device.page.getByRole('switch', { name: 'These are parents’ emails' }).click();
  await getImportRows(device, 'Harrowgale family').first().click();
  await device.getField('Parent’s name').fill('Pat Harrowgale');
  await device.getButton('Save').click();
  await expect(getImportRows(device, 'Guardian: Pat Harrowgale')).toHaveCount(2);
  await getImportRows(device, 'Rhea Stonebrooke').click();
  await device.getButton('Coach', { exact: true }).click();
  await device.getButton('Save').click();
  await getImportRows(device, 'Kai Nakamori-Bell').click();
  await device.getButton('Skip row').click();
  await device.getButton('Import 4 members').click();
  await expect(device.getText('4 members added.')).toBeVisible();

  const { api } = await openApiSession(club, 'admin');
  const { items } = await readData(api.GET('/members'));
  const imported = items
    .filter(({ role }) => role !== 'admin')
    .map(({ name, role }) => `${name}: ${role}`);
  expect(imported.sort()).toEqual([
    'Eli Harrowgale: athlete',
    'June Harrowgale: athlete',
    'Pat Harrowgale: guardian',
    'Rhea Stonebrooke: coach',
  ]);
});

test('closing a roster correction asks before it drops typed text', async ({ signIn }) => {
  const device = await signIn(await createClub('empty'), 'admin');
  await device.openFromMore('Import roster');
  await pickDocuments(device, 'Choose a file', {
    'roster.csv': readRosterFixture('roster-minimal.csv'),
  });
  await getImportRows(device, 'Imani Okonwell').click();
  await device.getField('Name').fill('Imani Okonwell-Reyes');
  const sheets = device.page.getByRole('dialog');

  await device.getButton('Close').click();
  await device.getButton('Keep editing').click();
  await expect(sheets).toHaveCount(1);
  await expect(device.getField('Name')).toHaveValue('Imani Okonwell-Reyes');

  await device.getButton('Close').click();
  await device.getButton('Discard', { exact: true }).click();
  await expect(sheets).toHaveCount(0);
  await expect(getImportRows(device, 'Okonwell-Reyes')).toBeHidden();
});

test('an unreadable file names the cause, and a file without roles asks for one', async ({
  signIn,
}) => {
  const device = await signIn(await createClub('empty'), 'admin');
  await device.openFromMore('Import roster');

  await pickDocuments(device, 'Choose a file', { 'roster.pdf': '%PDF-1.7' });
  await expect(device.getText('This is a PDF.')).toBeVisible();
  await pickDocuments(device, 'Choose another file', {
    'form.csv': readRosterFixture('roster-google-forms.csv'),
  });
  await device.getButton('Athletes').click();

  await expect(getImportRows(device, 'Guardian: Lena Fennimarsh')).toHaveCount(2);
});

test('two heats become marks and a PR once the coach has answered their questions', async ({
  signIn,
}) => {
  const club = await createClub('demo');
  const device = await signIn(club, 'coach');
  await device.openFromMore('Import results');
  await pickDocuments(device, 'Choose files', {
    '005-1-01.lif':
      '5,1,1,Girls 100 Meter Dash,+1.1\n1,1,4,Okafor,Maya,RVST,12.301\n2,2,5,Hart,Wren,HRBR,12.800\n',
    '009-1-01.lif': '9,1,1,Girls 200 Meter Dash,-0.4\n1,1,4,Okafor,Maia,RVST,26.777\n',
  });
  await expect(
    getImportRows(device, '12.31').getByRole('img', { name: 'Personal record' }),
  ).toBeVisible();
  await expect(getImportRows(device, 'Wren Hart')).toContainText('Another team: HRBR');
  await expect(device.getButton('Import 1 mark')).toBeDisabled();

  await device.getButton('Which meet was this?').click();
  await device.page.getByRole('radio', { name: 'Valley Open' }).first().click();
  await device.getButton('Who is “Maia Okafor”?').click();
  await device.page.getByRole('radio', { name: 'Maya Okafor' }).click();
  await device.getButton('Import 2 marks').click();
  await expect(device.getText('2 marks saved. 1 new PR!')).toBeVisible();

  const { api } = await openApiSession(club, 'athlete');
  const { items } = await readData(api.GET('/marks'));
  expect(items).toContainEqual(expect.objectContaining({ value: 12.31, wind: 1.1, isPR: true }));
  expect(items).toContainEqual(expect.objectContaining({ value: 26.78, wind: -0.4, isPR: false }));
});
