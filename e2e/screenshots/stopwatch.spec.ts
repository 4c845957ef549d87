import { captureScreen, LOCALES } from '../support/captureScreen';
import { createClub } from '../support/club';
import type { Device } from '../support/Device';
import { advanceClock, openStopwatch, pressMainButton, setUpReps } from '../support/stopwatch';
import { expect, test } from '../support/test';

const SPRINTERS = [
  'Diego Ramos',
  'Maya Okafor',
  'Jonah Weiss',
  'Priya Nair',
  'Ava Lindqvist',
  'Zoe Tanaka',
  'Caleb Brooks',
];

async function timeRep(device: Device, names: string[]) {
  await pressMainButton(device, 'start');
  await advanceClock(device, 27_000);
  for (const name of names) await device.getButton(name, { exact: true }).click();
}

async function timeLegs(device: Device, actions: ('start' | 'handoff' | 'finish')[]) {
  for (const action of actions) {
    await advanceClock(device, 12_800);
    await pressMainButton(device, action);
  }
}

for (const locale of LOCALES) {
  test(`reps in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub(), 'coach', { locale });
    const { t, page } = device;
    await openStopwatch(device);
    await captureScreen(device, 'stopwatch-idle');

    await setUpReps(device, 'sprints', 200);
    await device.getButton(t('stopwatch.setup.title')).click();
    await captureScreen(device, 'stopwatch-setup');
    await device.getButton(t('common.close')).click();

    await timeRep(device, SPRINTERS);
    await advanceClock(device, 42_000);
    await captureScreen(device, 'stopwatch-rest');

    await device.getButton(t('stopwatch.nextRep')).click();
    await timeRep(device, SPRINTERS.slice(0, 2));
    await pressMainButton(device, 'lap');
    await captureScreen(device, 'stopwatch-running');

    for (const name of SPRINTERS.slice(2)) await device.getButton(name, { exact: true }).click();
    await device.getButton(t('stopwatch.saveReps')).click();
    await captureScreen(device, 'stopwatch-session');

    await page.getByTestId('lap-row').first().click();
    await captureScreen(device, 'stopwatch-lap');
  });

  test(`relay and several watches in ${locale}`, async ({ signIn }) => {
    const device = await signIn(await createClub(), 'coach', { locale });
    const { t, page } = device;
    await openStopwatch(device);
    await page.getByRole('radio', { name: t('stopwatch.modes.relay') }).click();
    for (const [index, name] of [
      'Ava Lindqvist',
      'Bree Novak',
      'Cora Harlow',
      'Elena Muñoz',
    ].entries()) {
      await device.getButton(t('stopwatch.legs.leg', { number: index + 1 })).click();
      await page.getByRole('radio', { name }).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await timeLegs(device, ['start', 'handoff', 'handoff']);
    await captureScreen(device, 'stopwatch-relay-running');

    await timeLegs(device, ['handoff', 'finish']);
    await captureScreen(device, 'stopwatch-relay');

    await device.getButton(t('stopwatch.saveRelay')).click();
    await captureScreen(device, 'stopwatch-relay-session');
    await device.goBack();

    await openStopwatch(device);
    await page.getByRole('radio', { name: t('stopwatch.modes.reps') }).click();
    await setUpReps(device, 'distance', 800);
    await pressMainButton(device, 'start');
    await device.getButton(t('stopwatch.addWatch')).click();
    await setUpReps(device, 'sprints', 200);
    await timeRep(device, SPRINTERS.slice(0, 1));
    await captureScreen(device, 'stopwatch-several');

    await device.goBack();
    await captureScreen(device, 'stopwatch-banner');
  });
}
