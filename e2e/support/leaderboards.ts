import { readData } from '@/api/client';
import type { LeaderboardKind, Role, VisibilityResource } from '@/api/schema';

import { openApiSession, type TestClub } from './club';
import type { Device } from './Device';

export async function selectLeaderboard({ page, t }: Device, kind: LeaderboardKind) {
  await page.getByRole('radio', { name: t(`leaderboards.${kind}.tab`), exact: true }).click();
}

export async function openLeaderboard(device: Device, kind: LeaderboardKind) {
  await device.openFromMore(device.t('leaderboards.title'));
  await selectLeaderboard(device, kind);
}

export async function hideResource(club: TestClub, resource: VisibilityResource, role: Role) {
  const { api } = await openApiSession(club, 'admin');
  await readData(api.PATCH('/visibility', { body: { resource, role, isVisible: false } }));
}

export async function selectPreviousSeason(device: Device) {
  await device.getButton(`${device.t('marks.season')}:`).click();
  await device.page.getByRole('dialog').getByRole('radio').last().click();
}
