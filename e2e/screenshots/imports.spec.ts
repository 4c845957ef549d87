import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import type { Device } from '../support/Device';
import { holdRequests } from '../support/holdRequests';
import { getImportRows, pickDocuments, readRosterFixture } from '../support/imports';
import { expect, test } from '../support/test';

const ROSTER = `name,email,role
Nia Abara,nia.abara@example.org,athlete
Claire Duval,c.duval@example.org,guardian
Remy Duval,c.duval@example.org,athlete
Tomás Vega,tomas.vega@example.org,athlete
Joss Whitlock,joss.w@example.org,Captain
Wren Hollis,wren.h@example.org,athlete`;

const UPDATED_ROSTER = `name,email,role,group
Nia Abara,nia.abara@example.org,athlete,jumps
Tommy Vega,tomas.vega@example.org,athlete,
Wren Hollis,,athlete,`;

const HEAT = `5,1,2,Girls 100 Meter Dash,+1.1,m/s
1,101,4,Okafor,Maya,Riverside Striders,12.301
2,214,5,Okonwell,Imani,Cedar Gap,13.300
3,105,3,Lindqvist,Ava,Riverside Striders,13.999
4,106,2,Novak,Briana,Riverside Striders,14.205
DNF,108,6,Harlow,Cora,Riverside Striders,`;

const EARLIER_SEASON = `Athlete,Event,Mark,Wind,Date,Meet
Maya Okafor,Long jump,16-04.25,+0.8,4/5/2024,Spring Opener
Caleb Brooks,800 m,2.33,,4/5/2024,Spring Opener
Bree Novak,Shot put,8.12,,5/11/2024,County Final
Ava Lindqvist,100 m,9.21,,2024-05-11,County Final`;

async function captureSheet(device: Device, name: string): Promise<void> {
  await expect(device.page.getByRole('dialog')).toHaveCount(1);
  await captureScreen(device, name);
}

async function selectFirstOption(device: Device): Promise<void> {
  await device.page.getByRole('dialog').getByRole('radio').first().click();
  await expect(device.page.getByRole('dialog')).toHaveCount(0);
}

async function confirmImport(device: Device, resultTitle: string): Promise<void> {
  await device.page.getByTestId('import-confirm').click();
  await expect(device.getText(resultTitle)).toBeVisible();
}

for (const locale of LOCALES) {
  test(`roster import in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('empty'), 'admin', { locale });
    const { t, page } = device;
    await device.openFromMore(t('more.rosterImport.title'));
    await captureScreen(device, 'import-roster-start');

    await pickDocuments(device, t('rosterImport.introduction.choose'), {
      'team.txt': readRosterFixture('roster-athleticnet.txt'),
    });
    await expect(device.getText(t('rosterImport.file.unreadable'))).toBeVisible();
    await captureScreen(device, 'import-roster-unreadable');

    await pickDocuments(device, t('rosterImport.file.chooseAnother'), {
      'sign-ups.csv': readRosterFixture('roster-google-forms.csv'),
    });
    await expect(device.getText(t('rosterImport.defaultRole.title'))).toBeVisible();
    await captureScreen(device, 'import-roster-default-role');
    await device.getButton(t('rosterImport.defaultRole.options.athlete')).click();
    await expect(getImportRows(device)).toHaveCount(3);
    await captureScreen(device, 'import-roster-guardians');

    await pickDocuments(device, t('rosterImport.file.change'), { 'summer-roster.csv': ROSTER });
    await expect(getImportRows(device)).toHaveCount(6);
    await captureScreen(device, 'import-roster-preview');

    await getImportRows(device, 'Remy Duval').click();
    await captureSheet(device, 'import-roster-correction');
    await page.getByRole('switch', { name: t('rosterImport.form.isParentEmail') }).click();
    await captureSheet(device, 'import-roster-parent-email');
    await device.getButton(t('common.save')).click();
    await confirmImport(device, t('rosterImport.result.title'));
    await captureScreen(device, 'import-roster-done');

    await device.goBack();
    await device.openFromMore(t('more.rosterImport.title'));
    await pickDocuments(device, t('rosterImport.introduction.choose'), {
      'fall-roster.csv': UPDATED_ROSTER,
    });
    await expect(device.getButton(t('rosterImport.updateMembers', { count: 1 }))).toBeVisible();
    await captureScreen(device, 'import-roster-matches');
  });

  test(`heat import in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'coach', { locale });
    const { t } = device;
    await device.openFromMore(t('more.resultsImport.title'));
    await captureScreen(device, 'import-results-start');

    const failPreview = await holdRequests(device, '/mark-imports/preview');
    await pickDocuments(device, t('resultsImport.introduction.choose'), {
      '005-1-02.lif': HEAT,
      'program.pdf': '%PDF-1.7',
    });
    await captureScreen(device, 'import-results-loading');
    await device.goOffline();
    failPreview();
    await expect(device.getText(t('rosterImport.file.sendFailed'))).toBeVisible();
    await captureScreen(device, 'import-results-offline');
    await device.context.unrouteAll();
    await device.goOnline();
    await expect(device.getText(t('rosterImport.file.unreadable'))).toBeVisible();
    await captureScreen(device, 'import-results-unreadable');

    await device.getButton(t('rosterImport.file.continueWithout')).click();
    await expect(getImportRows(device)).toHaveCount(5);
    await captureScreen(device, 'import-results-questions');
    await device.getButton(t('resultsImport.meet.question')).click();
    await captureSheet(device, 'import-results-meet');
    await device.getButton(t('resultsImport.meet.add')).click();
    await device.getField(t('resultsImport.meet.name')).fill('Twilight Invitational');
    await captureSheet(device, 'import-results-new-meet');
    await device.getButton(t('common.save')).click();
    await device.getButton(t('resultsImport.questions.athlete', { text: 'Briana Novak' })).click();
    await captureSheet(device, 'import-results-athlete');
    await selectFirstOption(device);
    await captureScreen(device, 'import-results-preview');
    await device.getButton(t('resultsImport.teams.answer')).click();
    await captureSheet(device, 'import-results-teams');
    await device.getButton(t('common.done'), { exact: true }).click();
    await confirmImport(device, t('resultsImport.result.title'));
    await captureScreen(device, 'import-results-done');
  });

  test(`spreadsheet import in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub('demo'), 'coach', { locale });
    const { t } = device;
    await device.openFromMore(t('more.resultsImport.title'));
    await pickDocuments(device, t('resultsImport.introduction.choose'), {
      'season-2024.csv': EARLIER_SEASON,
    });

    await device.getButton(t('resultsImport.dateOrder.question', { text: '4/5/2024' })).click();
    await captureSheet(device, 'import-spreadsheet-date-order');
    await selectFirstOption(device);
    await captureScreen(device, 'import-spreadsheet-preview');
    await device.getButton(t('resultsImport.questions.discipline', { text: 'Shot put' })).click();
    await captureSheet(device, 'import-spreadsheet-discipline');
    await selectFirstOption(device);
    await getImportRows(device, 'Caleb Brooks').click();
    await captureSheet(device, 'import-spreadsheet-correction');
  });
}
