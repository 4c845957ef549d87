import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Event, SignupSlotEdits } from '@/api/schema';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/useForm';
import { useMembersById } from '@/hooks/useMembers';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { EventFormValues } from '@/lib/schedule/eventForm';
import {
  applySlotEdits,
  MAX_SLOT_COUNT,
  MAX_SLOT_LABEL_LENGTH,
  mergeSlotEdits,
  NO_SLOT_EDITS,
} from '@/lib/schedule/slotEdits';
import { createId } from '@/platform/createId';

import { useSignupSlots } from './useSignupSlots';

interface SlotFieldsProps {
  form: Form<EventFormValues>;
  event: Event | undefined;
}

/** The form holds only the edits, so slots that load or change while it is open are kept. */
export function SlotFields({ form, event }: SlotFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const membersById = useMembersById();
  const existingSlots = useSignupSlots(event).slots;
  const { slotEdits, isRepeating, scope } = form.values;
  const slots = applySlotEdits(existingSlots, slotEdits);

  function addEdit(edit: Partial<SignupSlotEdits>): void {
    void form.setFieldValue('slotEdits', mergeSlotEdits(slotEdits, { ...NO_SLOT_EDITS, ...edit }));
  }

  function describeHolder(slotId: string): string | undefined {
    const holder = membersById.get(existingSlots.find(({ id }) => id === slotId)?.userId ?? '');
    return holder && t('schedule.slots.claimedBy', { name: holder.name });
  }

  function describeScope(): string | undefined {
    if (isRepeating) return t('schedule.slots.forEachEvent');
    return scope === 'following' ? t('schedule.slots.forThisEvent') : undefined;
  }

  return (
    <Section title={t('schedule.slots.title')} caption={describeScope()}>
      <View style={styles.slots}>
        {slots.map(({ id, label }, index) => (
          <TextField
            key={id}
            isLabelHidden
            label={t('schedule.slots.label', { number: index + 1 })}
            placeholder={t('schedule.slots.placeholder')}
            value={label}
            autoFocus={label === ''}
            maxLength={MAX_SLOT_LABEL_LENGTH}
            hint={describeHolder(id)}
            error={
              form.submitCount > 0 && label.trim() === '' ? t('schedule.slots.blank') : undefined
            }
            onChangeText={(text) => addEdit({ savedSlots: [{ id, label: text }] })}
            trailing={
              <IconButton
                isPlain
                icon="removeCircle"
                hue="neutral"
                label={t('schedule.slots.remove', { number: index + 1 })}
                onPress={() => addEdit({ removedSlotIds: [id] })}
              />
            }
          />
        ))}
        {slots.length === 0 && (
          <Text variant="bodySmall" color="textSecondary">
            {t('schedule.slots.intro')}
          </Text>
        )}
        {!isOnline && (
          <Text variant="bodySmall" color="warning">
            {t('schedule.slots.offline')}
          </Text>
        )}
      </View>
      <TextButton
        label={
          slots.length < MAX_SLOT_COUNT
            ? t('schedule.slots.add')
            : t('schedule.errors.too_many_slots')
        }
        icon="addCircle"
        isDisabled={slots.length >= MAX_SLOT_COUNT}
        onPress={() => addEdit({ savedSlots: [{ id: createId(), label: '' }] })}
        style={styles.addButton}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  slots: { gap: 8 },
  addButton: { alignSelf: 'flex-start' },
});
