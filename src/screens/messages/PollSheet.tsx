import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { getFieldError } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { SelectField } from '@/components/ui/SelectField';
import { type Form, useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';
import { useViewer } from '@/hooks/useViewer';
import { addDays } from '@/lib/dates';
import { createPollDraftSchema, normalizeOptions, type PollDraft } from '@/lib/messageDraft';

import { PollOptionFields } from './PollOptionFields';

const EMPTY_POLL: PollDraft = { options: ['', ''], closingDate: '', closingTime: '20:00' };

interface PollSheetProps {
  isOpen: boolean;
  onClose: () => void;
  initialPoll: PollDraft | null;
  onAttach: (poll: PollDraft) => void;
}

/** The form lives outside the sheet's content, so dismissing the sheet keeps what was typed. */
export function PollSheet({ initialPoll, onAttach, ...sheetProps }: PollSheetProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useViewer().club;
  const form = useForm({
    initialValues: initialPoll ?? EMPTY_POLL,
    validationSchema: () => createPollDraftSchema(timeZone),
    onSubmit(poll) {
      onAttach({ ...poll, options: normalizeOptions(poll.options) });
      sheetProps.onClose();
    },
  });
  return (
    <BottomSheet
      {...sheetProps}
      title={t(initialPoll ? 'messages.poll.edit' : 'messages.poll.add')}
      subtitle={t('messages.poll.hint')}
    >
      <PollOptionFields
        options={form.values.options}
        error={getFieldError({ form, name: 'options' })}
        onChange={(options) => void form.setFieldValue('options', options)}
      />
      <ClosingFields form={form} />
      <InlineError message={getFieldError({ form, name: 'closingDate' })} />
      <PrimaryButton label={t('messages.poll.attach')} icon="poll" onPress={form.submitForm} />
    </BottomSheet>
  );
}

function ClosingFields({ form }: { form: Form<PollDraft> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { closingDate, closingTime } = form.values;

  function setClosingDate(date: string): void {
    void form.setFieldValue('closingDate', date);
  }

  if (closingDate === '')
    return (
      <SelectField
        label={t('messages.poll.closesOptional')}
        value={t('messages.poll.staysOpen')}
        leading={<IconTile icon="clock" hue="jumps" />}
        onPress={() => setClosingDate(addDays(today, 1))}
      />
    );
  return (
    <View style={styles.closing}>
      <DateTimeField
        mode="date"
        dateStyle="weekdayAndDay"
        label={t('messages.poll.closingDate')}
        value={closingDate}
        onChange={setClosingDate}
        style={styles.date}
      />
      <DateTimeField
        mode="time"
        label={t('messages.poll.closingTime')}
        value={closingTime}
        onChange={(time) => void form.setFieldValue('closingTime', time)}
        style={styles.time}
      />
      <IconButton
        isPlain
        hue="neutral"
        icon="removeCircle"
        label={t('messages.poll.removeClosing')}
        onPress={() => setClosingDate('')}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { flexDirection: 'row' },
  date: { flex: 4, marginRight: 8 },
  time: { flex: 3, marginRight: 4 },
  remove: { alignSelf: 'center' },
});
