import { readData } from '@/api/client';

import { createClub, openApiSession } from '../support/club';
import { expect, test } from '../support/test';

test('acceptance 10: a mark of another club is denied by its id', async () => {
  const [clubA, clubB] = await Promise.all([createClub('demo'), createClub('demo')]);
  const coachB = await openApiSession(clubB, 'coach');
  const [mark] = (await readData(coachB.api.GET('/marks'))).items;
  const request = { params: { path: { id: mark!.id } } };
  expect(await readData(coachB.api.GET('/marks/{id}', request))).toEqual(mark);

  for (const role of ['admin', 'coach', 'athlete', 'guardian'] as const) {
    const { api } = await openApiSession(clubA, role);
    await expect(api.GET('/marks/{id}', request)).rejects.toMatchObject({
      status: 403,
      code: 'access_denied',
    });
  }
});
