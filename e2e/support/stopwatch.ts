import type { Device } from './Device';
import { expect } from './test';

export async function openStopwatch(device: Device) {
  await device.getButton(device.t('stopwatch.title'), { exact: true }).click();
}

export async function pressMainButton(
  device: Device,
  action: 'start' | 'lap' | 'handoff' | 'finish',
) {
  await device.getButton(device.t(`stopwatch.${action}`), { exact: true }).click();
}

export async function setUpReps(device: Device, group: 'sprints' | 'distance', meters: number) {
  const { t } = device;
  await device.getButton(t('stopwatch.tiles.pick')).click();
  await device.getButton(t(`common.groups.${group}`), { exact: true }).click();
  await device.getButton(`${meters} m`, { exact: true }).click();
  await device.getField(t('stopwatch.setup.repCount')).fill('6');
  await device.getButton(t('common.done'), { exact: true }).click();
  await expect(device.page.getByRole('dialog')).toBeHidden();
}

export async function advanceClock(device: Device, durationMs: number) {
  await device.context.clock.setSystemTime(
    (await device.page.evaluate(() => Date.now())) + durationMs,
  );
}

export async function readElapsedSeconds(device: Device) {
  const [minutes, seconds] = (
    await device.getField(device.t('stopwatch.elapsedTime')).inputValue()
  ).split(':');
  return Number(minutes) * 60 + Number(seconds);
}
