import { readFile } from 'node:fs/promises';

import { expect, type Locator } from '@playwright/test';

import type { Device } from './Device';

/** Chooses in the open sheet, through its search field if it has one. */
export async function chooseOption({ page }: Device, label: string) {
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('radio').first()).toBeVisible();
  const searchField = sheet.locator('input');
  if (await searchField.count()) await searchField.fill(label);
  await sheet.getByText(label, { exact: true }).first().click();
  await expect(sheet).toBeHidden();
}

export async function selectSubject(
  device: Device,
  field: 'athlete' | 'discipline',
  label: string,
) {
  await device.getButton(new RegExp(`^${device.t(`marks.${field}`)}: `)).click();
  await chooseOption(device, label);
}

export async function openMarkEntry(device: Device, athlete: string, discipline: string) {
  await device.openTab('Almanac');
  await device.getButton(device.t('marks.newMark')).click();
  await expect(device.getButton(device.t('marks.entry.save'))).toBeVisible();
  await selectSubject(device, 'athlete', athlete);
  await selectSubject(device, 'discipline', discipline);
}

/** Presses a keypad key per character of `keys`; "<" is backspace. */
export async function pressKeys(device: Device, keys: string) {
  const labels: Record<string, string> = {
    '.': device.t('marks.entry.point'),
    '<': device.t('marks.entry.backspace'),
  };
  for (const key of keys) await device.getButton(labels[key] ?? key, { exact: true }).click();
}

export async function saveMark(device: Device, keys: string) {
  await pressKeys(device, keys);
  await device.getButton(device.t('marks.entry.save')).click();
}

export async function openMarksTable(device: Device) {
  await device.openTab('Almanac');
  await device.page.getByRole('radio', { name: device.t('almanac.allMarks') }).click();
}

export async function downloadExport({ page }: Device, button: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return readFile(await download.path());
}
