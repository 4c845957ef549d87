import type { PushData } from '@/api/schema';

import { getPushRoute, isPushData } from './pushData';

const resultData: PushData = { clubId: 'club', screen: 'progress', itemId: '100m' };

test('accepts the further keys of an APNs payload', () => {
  expect(isPushData({ ...resultData, aps: { alert: 'New PR' } })).toBe(true);
});

test.each([undefined, null, 'text', {}, { ...resultData, screen: 'unknown' }])(
  'rejects %j as push data',
  (value) => expect(isPushData(value)).toBe(false),
);

test('a result opens the Progress tab of a guardian', () => {
  expect(getPushRoute(resultData, { isStaff: false, athleteId: 'maya' })).toEqual({
    name: 'Tabs',
    params: { screen: 'Progress', params: { disciplineId: '100m' } },
  });
});

test('a result opens a pushed screen for staff, who have no Progress tab', () => {
  expect(getPushRoute(resultData, { isStaff: true, athleteId: 'maya' }).name).toBe('ChildProgress');
});

test('a clip opens on behalf of the athlete', () => {
  const data: PushData = { clubId: 'club', screen: 'clip', itemId: 'start' };
  expect(getPushRoute(data, { isStaff: false, athleteId: 'theo' })).toEqual({
    name: 'ClipPlayer',
    params: { clipId: 'start', athleteId: 'theo' },
  });
});
