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

/** Opens the only match of `query` from the Members list. */
export async function openMember(device: Device, query: string) {
  await device.getField(device.t('members.search')).fill(query);
  await expect(device.page.getByTestId('member-row')).toHaveCount(1);
  await device.page.getByTestId('member-row').click();
}
