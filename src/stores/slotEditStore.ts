import { create } from 'zustand';

import type { SignupSlotEdits } from '@/api/schema';

export interface QueuedSlotEdits {
  eventId: string;
  edits: SignupSlotEdits;
  /** The code of the server's refusal. Refused edits are sent again only after a retry or an edit. */
  failureCode?: string;
}

/** The active session's unsent edits to sign-up sheets, with at most one entry per event. */
export const useSlotEditStore = create<{ queue: QueuedSlotEdits[] }>(() => ({ queue: [] }));
