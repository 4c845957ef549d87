import type { LeaderboardKind } from '@/api/schema';

import type { Device } from './Device';

export async function selectLeaderboard({ page, t }: Device, kind: LeaderboardKind) {
  await page.getByRole('radio', { name: t(`leaderboards.${kind}.tab`), exact: true }).click();
}

export async function openLeaderboard(device: Device, kind: LeaderboardKind) {
  await device.openFromMore(device.t('leaderboards.title'));
  await selectLeaderboard(device, kind);
}

export async function selectPreviousSeason(device: Device) {
  await device.getButton(`${device.t('marks.season')}:`).click();
  await device.page.getByRole('dialog').getByRole('radio').last().click();
}
