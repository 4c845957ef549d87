import { randomUUID } from 'node:crypto';

import { readData } from '@/api/client';

import { openApiSession, type TestClub } from './club';

/** Opens the admin's session, and returns its client with the id of the member `athleteName`. */
export async function openAdminApi(club: TestClub, athleteName: string) {
  const { api } = await openApiSession(club, 'admin');
  const { items } = await readData(api.GET('/members'));
  return { api, athleteId: items.find((member) => member.name === athleteName)!.id };
}

export async function sendDirectMessage(club: TestClub, athleteName: string, body: string) {
  const { api, athleteId } = await openAdminApi(club, athleteName);
  await api.POST('/messages', { body: { id: randomUUID(), recipientId: athleteId, body } });
}

export async function linkCoachAsGuardian(club: TestClub, athleteName: string) {
  const { api, athleteId } = await openAdminApi(club, athleteName);
  const { user } = await openApiSession(club, 'coach');
  await api.PUT('/members/{id}/guardians/{guardianId}', {
    params: { path: { id: athleteId, guardianId: user.id } },
  });
}
