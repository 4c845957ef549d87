import type { LockerMessage, SharedClip } from '@/api/schema';

import { mergeLockerItems } from './lockerItems';

function buildMessage(createdAt: string, isPinned = false): LockerMessage {
  const message = {
    id: createdAt,
    authorId: '',
    body: '',
    createdAt,
    recipientCount: 1,
    readCount: 0,
  };
  return { message, recipient: { athleteId: 'maya' }, isPinned };
}

const poll = buildMessage('2027-05-01', true);
const newNote = buildMessage('2027-05-09');
const oldNote = buildMessage('2027-05-03');
const clip = { sharedAt: '2027-05-05', clip: {} } as SharedClip;

test('pinned polls come first, and clips sit between the notes by time', () => {
  expect(mergeLockerItems([poll, newNote, oldNote], [clip], false)).toEqual([
    poll,
    newNote,
    clip,
    oldNote,
  ]);
});

test('a clip that is older than the loaded messages waits for the next page', () => {
  expect(mergeLockerItems([newNote], [clip], true)).toEqual([newNote]);
});
