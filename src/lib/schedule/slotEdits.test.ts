import { applySlotEdits, mergeSlotEdits, NO_SLOT_EDITS } from './slotEdits';

const TENT = { id: 'tent', label: 'Tent setup' };
const SNACKS = { id: 'snacks', label: 'Snacks' };

test('keeps a renamed slot at its index', () => {
  const renamed = { ...TENT, label: 'Tent and chairs' };
  expect(applySlotEdits([TENT, SNACKS], { ...NO_SLOT_EDITS, savedSlots: [renamed] })).toEqual([
    renamed,
    SNACKS,
  ]);
});

test('still removes a slot whose addition may have reached the server', () => {
  const addition = { ...NO_SLOT_EDITS, savedSlots: [TENT, SNACKS] };
  const removal = { ...NO_SLOT_EDITS, removedSlotIds: [TENT.id] };
  expect(mergeSlotEdits(addition, removal)).toEqual({
    savedSlots: [SNACKS],
    removedSlotIds: [TENT.id],
  });
});
