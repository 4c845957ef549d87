import type { UseQueryOptions } from '@tanstack/react-query';

import { getApi, readData } from './client';
import { queryClient } from './queryClient';
import type { SignupSlot, SignupSlotEdits, SignupSlotPage } from './schema';

const SIGNUP_QUERIES = { queryKey: ['signups'] };

export const upcomingSlotsQuery: UseQueryOptions<SignupSlot[]> = {
  queryKey: ['signups', 'upcoming'],
  async queryFn() {
    const slots: SignupSlot[] = [];
    let cursor: string | undefined;
    do {
      const page: SignupSlotPage = await readData(
        getApi().GET('/signup-slots', { params: { query: { cursor } } }),
      );
      slots.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return slots;
  },
};

export function getEventSlotsQuery(id: string): UseQueryOptions<SignupSlot[]> {
  return {
    queryKey: ['signups', 'event', id],
    queryFn: async () =>
      (await readData(getApi().GET('/events/{id}/signup-slots', { params: { path: { id } } })))
        .items,
  };
}

/** Readers filter a cached list by event, so `update` may add slots of any event to it. */
function updateCachedSlots(update: (slots: SignupSlot[]) => SignupSlot[]): void {
  queryClient.setQueriesData<SignupSlot[]>(SIGNUP_QUERIES, (slots) => slots && update(slots));
}

export function refreshSlots(): Promise<void> {
  return queryClient.invalidateQueries(SIGNUP_QUERIES);
}

export interface ClaimChange {
  slotId: string;
  userId: string;
  isClaimed: boolean;
}

export async function setSlotClaimed({ slotId, userId, isClaimed }: ClaimChange): Promise<void> {
  const path = '/signup-slots/{id}/claims/{userId}';
  const options = { params: { path: { id: slotId, userId } } };
  const savedSlot = await readData(
    isClaimed ? getApi().PUT(path, options) : getApi().DELETE(path, options),
  );
  updateCachedSlots((slots) => slots.map((slot) => (slot.id === slotId ? savedSlot : slot)));
}

export async function sendSlotEdits(id: string, body: SignupSlotEdits): Promise<SignupSlot[]> {
  return (
    await readData(getApi().PATCH('/events/{id}/signup-slots', { params: { path: { id } }, body }))
  ).items;
}

export function cacheEventSlots(eventId: string, eventSlots: SignupSlot[]): void {
  updateCachedSlots((slots) => [
    ...slots.filter((slot) => slot.eventId !== eventId),
    ...eventSlots,
  ]);
}
