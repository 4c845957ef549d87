import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v5 } from 'uuid';

import type { Event } from '@/api/schema';
import { useEvent, useEvents } from '@/hooks/useEvents';
import { type Form, useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';
import { useViewer } from '@/hooks/useViewer';
import {
  createEventFormValues,
  type EventFormValues,
  eventSchema,
  hasEventEdits,
  toEventFormValues,
} from '@/lib/schedule/eventForm';
import { applyEventEdit, createOccurrences, listFollowingEvents } from '@/lib/schedule/series';
import { hasSlotEdits } from '@/lib/schedule/slotEdits';
import type { RootStackParamList } from '@/navigation/types';
import { createId } from '@/platform/createId';
import { playHaptic } from '@/platform/haptics';
import { enqueueSlotEdits } from '@/services/slotEditQueue';
import { saveRows } from '@/services/syncedData';
import { showToast } from '@/stores/toastStore';

interface EventForm {
  form: Form<EventFormValues>;
  /** Undefined for a new event. */
  event: Event | undefined;
  followingCount: number;
}

export function useEventForm({
  eventId,
  kind = 'practice',
  date,
}: RootStackParamList['EventEditor']): EventForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useViewer().club;
  const today = useToday();
  const event = useEvent(eventId);
  const events = useEvents();
  const followingEvents = event ? listFollowingEvents(event, events) : [];
  const [draftId] = useState(createId);
  const [initialValues] = useState(() =>
    event ? toEventFormValues(event, timeZone) : createEventFormValues(kind, date ?? today),
  );

  async function saveNewEvents(values: EventFormValues): Promise<number> {
    const occurrences = createOccurrences(values, timeZone, draftId);
    await saveRows('events', occurrences);
    const sheets = occurrences.map(({ id }) => {
      const savedSlots = values.slotEdits.savedSlots.map((slot) => ({
        ...slot,
        id: v5(slot.id, id),
      }));
      return { eventId: id, edits: { savedSlots, removedSlotIds: [] } };
    });
    if (values.slotEdits.savedSlots.length > 0) await enqueueSlotEdits(sheets);
    return occurrences.length;
  }

  async function saveEdits(editedEvent: Event, values: EventFormValues): Promise<number> {
    const targets = values.scope === 'one' ? [editedEvent] : [editedEvent, ...followingEvents];
    // Saving an unchanged event could overwrite another coach's edit that has not been pulled yet.
    if (hasEventEdits(initialValues, values)) {
      await saveRows(
        'events',
        targets.map((target) => applyEventEdit(target, initialValues, values, timeZone)),
      );
    }
    if (hasSlotEdits(values.slotEdits))
      await enqueueSlotEdits([{ eventId: editedEvent.id, edits: values.slotEdits }]);
    return targets.length;
  }

  const form = useForm({
    initialValues,
    validationSchema: eventSchema,
    async onSubmit(values) {
      const count = await (event ? saveEdits(event, values) : saveNewEvents(values));
      playHaptic('success');
      showToast({ message: t('schedule.editor.saved', { count }) });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return { form, event, followingCount: followingEvents.length };
}
