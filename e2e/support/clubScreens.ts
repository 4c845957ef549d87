import { expect } from '@playwright/test';

import type { Device } from './Device';

/** `value` is YYYY-MM-DD or HH:mm. */
export async function pickDateTime(device: Device, label: string, value: string) {
  await device.getButton(`${label}: `).click();
  await device.page.getByTestId('date-time-input').fill(value);
  await device.page.getByTestId('date-time-confirm').click();
}

export async function pickSheetOption({ page }: Device, name: string | RegExp) {
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function closeSheet({ page, t }: Device) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close'), exact: true })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function submitForm(device: Device) {
  await device.getButton(device.t('common.save'), { exact: true }).click();
}

export async function openScheduleList(device: Device) {
  await device.openTab('Schedule');
  await device.getButton(device.t('schedule.showList')).click();
}

/** Searches the Members list for `query` and opens the member with `name`. */
export async function openMember(device: Device, name: string, query = name) {
  await device.getField(device.t('members.search')).fill(query);
  const rows = device.page.getByTestId('member-row');
  await expect(rows).toHaveText([new RegExp(name)]);
  await rows.click();
}
