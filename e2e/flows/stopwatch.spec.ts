import { readData } from '@/api/client';

import { createClub, openApiSession, type TestClub } from '../support/club';
import {
  openStopwatch,
  pressMainButton,
  readElapsedSeconds,
  setUpReps,
} from '../support/stopwatch';
import { expect, test } from '../support/test';

/** Returns a function that reads the rows that reach the server from now on. */
async function watchServerRows(club: TestClub) {
  const { api } = await openApiSession(club, 'admin');
  const { cursor } = await readData(api.GET('/sync/changes'));
  return async () =>
    (await readData(api.GET('/sync/changes', { params: { query: { cursor } } }))).rows;
}

test('acceptance 3: elapsed time includes 30 s with the app killed', async ({ signIn }) => {
  const device = await signIn(await createClub(), 'coach');
  await openStopwatch(device);
  await pressMainButton(device, 'start');
  await expect.poll(() => readElapsedSeconds(device)).toBeGreaterThan(1);

  await device.forceCloseApp();
  await device.context.clock.setSystemTime(Date.now() + 30_000);
  await device.launchApp();
  await device.getButton(/^Watch 1/).click();

  await expect.poll(() => readElapsedSeconds(device), { timeout: 5000 }).toBeGreaterThan(31);
});

test('acceptance 4: four relay splits are saved and sum to the total', async ({ signIn }) => {
  const club = await createClub();
  const readNewRows = await watchServerRows(club);
  const device = await signIn(club, 'coach');
  await openStopwatch(device);
  await device.page.getByRole('radio', { name: 'Relay' }).click();
  for (const action of ['start', 'handoff', 'handoff', 'handoff', 'finish'] as const) {
    await pressMainButton(device, action);
  }
  await expect(device.getText('Finished')).toBeVisible();
  const totalMs = Math.round((await readElapsedSeconds(device)) * 1000);
  await device.getButton('Save relay').click();

  await expect.poll(async () => (await readNewRows()).stopwatchSessions?.length).toBe(1);
  const { laps } = (await readNewRows()).stopwatchSessions[0];
  expect(laps.map((lap) => lap.leg)).toEqual([1, 2, 3, 4]);
  expect(laps.reduce((sum, lap) => sum + lap.ms, 0)).toBe(totalMs);
});

test('every lap of every watch survives a force-close in mid-rep', async ({ signIn }) => {
  const device = await signIn(await createClub(), 'coach');
  const getLapRows = () => device.page.getByTestId('lap-row');
  await openStopwatch(device);
  await device.goOffline();
  await setUpReps(device, 'sprints', 200);
  await pressMainButton(device, 'start');
  await device.getButton('Maya Okafor').click();
  await device.getButton('Add a watch').click();
  for (const action of ['start', 'lap', 'lap'] as const) await pressMainButton(device, action);
  await expect(getLapRows()).toHaveCount(2);

  await device.relaunchApp();
  await device.getButton(/^Watch 2/).click();
  await pressMainButton(device, 'lap');
  await expect(getLapRows()).toHaveCount(3);
  await device.getButton(/^Sprints/).click();
  await expect(getLapRows()).toHaveText([/Maya Okafor/]);
});

test('a hold stops the watch at the time of the touch down', async ({ signIn }) => {
  const device = await signIn(await createClub(), 'coach');
  await openStopwatch(device);
  const startedAtMs = Date.now();
  await device.context.clock.setFixedTime(startedAtMs);
  await pressMainButton(device, 'start');
  await device.getButton('Hold to stop').hover();

  await device.context.clock.setFixedTime(startedAtMs + 12_340);
  await device.page.mouse.down();
  await device.context.clock.setFixedTime(startedAtMs + 13_000);
  await expect(device.getButton('Resume')).toBeVisible();

  expect(await readElapsedSeconds(device)).toBe(12.34);
});

test('a lap that is assigned later becomes a hand-timed mark', async ({ signIn }) => {
  const club = await createClub();
  const readNewRows = await watchServerRows(club);
  const device = await signIn(club, 'coach');
  await openStopwatch(device);
  await setUpReps(device, 'sprints', 200);
  const startedAtMs = Date.now();
  await device.context.clock.setFixedTime(startedAtMs);
  await pressMainButton(device, 'start');
  await device.context.clock.setFixedTime(startedAtMs + 27_420);
  await pressMainButton(device, 'lap');

  await device.getButton(/Assign/).click();
  await device.getButton('Athlete: Choose').click();
  await device.page.getByRole('radio', { name: /Diego Ramos/ }).click();
  await device.getButton('Save as mark 27.5h').click();

  await expect
    .poll(async () => (await readNewRows()).marks ?? [])
    .toContainEqual(expect.objectContaining({ value: 27.5, isHandTimed: true }));
});

test('a lap is saved as a mark in the discipline that the coach assigns', async ({ signIn }) => {
  const club = await createClub();
  const readNewRows = await watchServerRows(club);
  const { api } = await openApiSession(club, 'coach');
  const { items: disciplines } = await readData(api.GET('/disciplines'));
  const disciplineId = disciplines.find(({ key }) => key === '100m')!.id;
  const device = await signIn(club, 'coach');
  await openStopwatch(device);
  const startedAtMs = Date.now();
  await device.context.clock.setFixedTime(startedAtMs);
  await pressMainButton(device, 'start');
  await device.context.clock.setFixedTime(startedAtMs + 13_420);
  await pressMainButton(device, 'lap');

  await device.getButton(/Assign/).click();
  await device.getButton('Athlete: Choose').click();
  await device.page.getByRole('radio', { name: /Ava Lindqvist/ }).click();
  await device.getButton(/^Event: /).click();
  await device.page.getByRole('radio').getByText('100 m', { exact: true }).click();
  await device.getButton('Save as mark 13.5h').click();

  await expect
    .poll(async () => (await readNewRows()).marks ?? [])
    .toContainEqual(expect.objectContaining({ value: 13.5, disciplineId }));
});
