import {
  createPollDraftSchema,
  type MessageDraft,
  messageDraftSchema,
  type PollDraft,
  toMessageInput,
} from './messageDraft';

const TIME_ZONE = 'America/Chicago';
const draft: MessageDraft = {
  id: 'id',
  audience: 'club',
  recipientId: '',
  body: 'Bus?',
  poll: null,
};
const poll: PollDraft = { options: ['Yes', 'No'], closingDate: '', closingTime: '20:00' };

test('a direct message needs an athlete', () => {
  expect(() => messageDraftSchema.validateSync({ ...draft, audience: 'direct' })).toThrow(
    'recipient_required',
  );
});

test('a club message omits the athlete who was chosen earlier', () => {
  expect(toMessageInput({ ...draft, recipientId: 'maya' }, TIME_ZONE).recipientId).toBeUndefined();
});

test('the closing time is read on the clock of the club', () => {
  const input = toMessageInput(
    { ...draft, poll: { ...poll, closingDate: '2027-05-13' } },
    TIME_ZONE,
  );
  expect(input.poll?.closesAt).toBe('2027-05-14T01:00:00.000Z');
});

test('a poll may have a blank option field and no closing time', () => {
  const schema = createPollDraftSchema(TIME_ZONE);
  expect(schema.isValidSync({ ...poll, options: ['Yes', '', 'No'] })).toBe(true);
});

test.each<[Partial<PollDraft>, string]>([
  [{ options: ['Yes', ' '] }, 'too_few_poll_options'],
  [{ options: ['Team bus', ' team  BUS'] }, 'duplicate_poll_option'],
  [{ closingDate: '2020-01-01' }, 'invalid_closing_time'],
  [{ closingDate: '2200-01-01' }, 'invalid_closing_time'],
])('a poll with %j is refused as %s', (changes, expectedCode) => {
  const schema = createPollDraftSchema(TIME_ZONE);
  expect(() => schema.validateSync({ ...poll, ...changes })).toThrow(expectedCode);
});
