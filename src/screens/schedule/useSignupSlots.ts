import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Event, SignupSlot } from '@/api/schema';
import { getEventSlotsQuery, upcomingSlotsQuery } from '@/api/signups';
import { applySlotEdits, NO_SLOT_EDITS } from '@/lib/schedule/slotEdits';
import { type QueuedSlotEdits, useSlotEditStore } from '@/stores/slotEditStore';

export interface SheetSlot extends Pick<SignupSlot, 'id' | 'label' | 'userId'> {
  /** True until the server has the slot. */
  isUnsent: boolean;
}

export interface SignupSlots {
  /** The cached slots with the queued edits applied. */
  slots: SheetSlot[];
  query: UseQueryResult<SignupSlot[]>;
  queuedEdits: QueuedSlotEdits | undefined;
  isClosed: boolean;
}

/** All events that have not ended share one query, so each of their sheets is readable offline. */
export function useSignupSlots(event: Event | undefined): SignupSlots {
  const [mountedAtMs] = useState(Date.now);
  const hasEnded = event !== undefined && Date.parse(event.endsAt) <= mountedAtMs;
  const query = useQuery(hasEnded ? getEventSlotsQuery(event.id) : upcomingSlotsQuery);
  const queuedEdits = useSlotEditStore(({ queue }) =>
    queue.find(({ eventId }) => eventId === event?.id),
  );
  const storedSlots = (query.data ?? [])
    .filter(({ eventId }) => eventId === event?.id)
    .sort((a, b) => a.sortOrder - b.sortOrder);
  const slots = applySlotEdits(storedSlots, queuedEdits?.edits ?? NO_SLOT_EDITS).map(
    ({ id, label }) => {
      const storedSlot = storedSlots.find((slot) => slot.id === id);
      return { id, label, userId: storedSlot?.userId, isUnsent: !storedSlot };
    },
  );
  return {
    slots,
    query,
    queuedEdits,
    isClosed: !event || hasEnded || event.isCancelled || event.isHidden,
  };
}
