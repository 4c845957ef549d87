import { buildEvent } from '@test/builders';

import { findClipEvent } from './clips';

const PRACTICE = buildEvent({ startsAt: '2027-05-08T14:00:00Z', endsAt: '2027-05-08T15:00:00Z' });
const MEET = buildEvent({
  kind: 'meet',
  startsAt: '2027-05-08T16:00:00Z',
  endsAt: '2027-05-08T22:00:00Z',
});
const CLIP = { createdAt: '2027-05-08T10:30:00-07:00', isComposite: false };

test('a clip belongs to the event that was in progress', () => {
  expect(findClipEvent(CLIP, [PRACTICE, MEET])).toBe(MEET);
});

test('a clip does not belong to a cancelled event', () => {
  expect(findClipEvent(CLIP, [{ ...MEET, isCancelled: true }])).toBeUndefined();
});

test('a composite belongs to no event', () => {
  expect(findClipEvent({ ...CLIP, isComposite: true }, [MEET])).toBeUndefined();
});
