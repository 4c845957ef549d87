import { array, object, type Schema, string } from 'yup';

import type { MessageInput } from '@/api/schema';

import { getZonedInstant } from './dates';

export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 6;
export const MAX_POLL_OPTION_LENGTH = 100;
const MAX_BODY_LENGTH = 10_000;
const MAX_POLL_DURATION_MS = 366 * 24 * 60 * 60 * 1000;

export interface PollDraft {
  options: string[];
  /** YYYY-MM-DD at the club, or empty for a poll that stays open. */
  closingDate: string;
  /** HH:mm at the club. */
  closingTime: string;
}

export interface MessageDraft {
  /** Becomes the id of the message, so a retried send makes no duplicate. */
  id: string;
  audience: 'club' | 'direct';
  recipientId: string;
  body: string;
  poll: PollDraft | null;
}

export const messageDraftSchema = object({
  recipientId: string().when('audience', {
    is: 'direct',
    then: (schema) => schema.required('recipient_required'),
  }),
  body: string().trim().required('required').max(MAX_BODY_LENGTH, 'too_long'),
});

/** Returns `options` as the server stores them, without the blank ones. */
export function normalizeOptions(options: readonly (string | undefined)[] = []): string[] {
  return options.map((option = '') => option.trim().replace(/\s+/g, ' ')).filter(Boolean);
}

export function getClosingInstant(poll: PollDraft, timeZone: string): string | undefined {
  return poll.closingDate
    ? getZonedInstant(poll.closingDate, poll.closingTime, timeZone)
    : undefined;
}

export function createPollDraftSchema(timeZone: string): Schema {
  return object({
    options: array(string())
      .test('count', 'too_few_poll_options', (options) => {
        return normalizeOptions(options).length >= MIN_POLL_OPTION_COUNT;
      })
      .test('unique', 'duplicate_poll_option', (options) => {
        const labels = normalizeOptions(options).map((option) => option.toLowerCase());
        return new Set(labels).size === labels.length;
      }),
    closingDate: string().test('range', 'invalid_closing_time', (_date, { parent }) => {
      const closesAt = getClosingInstant(parent, timeZone);
      if (!closesAt) return true;
      const remainingMs = Date.parse(closesAt) - Date.now();
      return remainingMs > 0 && remainingMs <= MAX_POLL_DURATION_MS;
    }),
  });
}

export function hasDraftContent({ body, poll }: MessageDraft): boolean {
  return body.trim() !== '' || poll !== null;
}

export function toMessageInput(draft: MessageDraft, timeZone: string): MessageInput {
  const { id, audience, recipientId, body, poll } = draft;
  return {
    id,
    body: body.trim(),
    recipientId: audience === 'direct' ? recipientId : undefined,
    poll: poll ? { options: poll.options, closesAt: getClosingInstant(poll, timeZone) } : undefined,
  };
}
