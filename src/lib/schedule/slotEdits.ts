import type { SignupSlotEdits, SignupSlotInput } from '@/api/schema';

export const MAX_SLOT_COUNT = 50;
export const MAX_SLOT_LABEL_LENGTH = 100;
export const NO_SLOT_EDITS: SignupSlotEdits = { savedSlots: [], removedSlotIds: [] };

export function hasSlotEdits({ savedSlots, removedSlotIds }: SignupSlotEdits): boolean {
  return savedSlots.length + removedSlotIds.length > 0;
}

/** Renames the slots that `edits` names, appends its new ones and drops its removed ones. */
export function applySlotEdits(
  slots: SignupSlotInput[],
  edits: SignupSlotEdits,
): SignupSlotInput[] {
  const slotsById = new Map([...slots, ...edits.savedSlots].map((slot) => [slot.id, slot]));
  return [...slotsById.values()].filter(({ id }) => !edits.removedSlotIds.includes(id));
}

/** Returns the edits that have the effect of `earlier` followed by `later`. */
export function mergeSlotEdits(earlier: SignupSlotEdits, later: SignupSlotEdits): SignupSlotEdits {
  return {
    savedSlots: applySlotEdits(earlier.savedSlots, later),
    removedSlotIds: [...new Set([...earlier.removedSlotIds, ...later.removedSlotIds])],
  };
}
