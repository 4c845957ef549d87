import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResultMeet, ResultMeetChoice } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { FormDateTimeField } from '@/components/ui/FormDateTimeField';
import { FormSheet, useSheetDiscardGuard } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconTile } from '@/components/ui/IconTile';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useEvents, useEventTitleFormatter } from '@/hooks/useEvents';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';
import { useViewer } from '@/hooks/useViewer';
import { listSelectableEvents, newMeetSchema } from '@/lib/resultsImport';

interface MeetSheetProps {
  meet: ResultMeet;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (choice: ResultMeetChoice) => void;
}

export function MeetSheet({ meet, isOpen, onClose, onSelect }: MeetSheetProps): ReactElement {
  const { t } = useTranslation();
  const events = useEvents();
  const today = useToday();
  const { timeZone } = useViewer().club;
  const formatEventTitle = useEventTitleFormatter();
  const { formatInstant } = useDateFormatter();
  const [isAdding, setIsAdding] = useState(false);
  const date = meet.date ?? today;
  const options = useMemo(
    () =>
      listSelectableEvents(events, { date, today, timeZone }).map((event) => ({
        value: event.id,
        label: formatEventTitle(event),
        caption: formatInstant(event.startsAt, 'fullDate'),
        leading:
          event.kind === 'meet' ? (
            <IconTile icon="flag" hue="throws" />
          ) : (
            <IconTile icon="stopwatch" hue="sprints" />
          ),
      })),
    [events, date, today, timeZone, formatEventTitle, formatInstant],
  );

  function openNewMeetForm(): void {
    onClose();
    setIsAdding(true);
  }

  function selectNewMeet(choice: ResultMeetChoice): void {
    setIsAdding(false);
    onSelect(choice);
  }

  return (
    <>
      <OptionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('resultsImport.meet.question')}
        options={options}
        selected={meet.eventId}
        onSelect={(eventId) => onSelect({ eventId })}
        emptyMessage={t('resultsImport.meet.empty')}
        footer={<Button label={t('resultsImport.meet.add')} icon="add" onPress={openNewMeetForm} />}
      />
      <FormSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        title={t('resultsImport.meet.add')}
        subtitle={t('resultsImport.meet.addHint')}
      >
        <NewMeetForm
          initialValues={{ title: meet.state === 'existing' ? '' : meet.title, date }}
          onSubmit={selectNewMeet}
        />
      </FormSheet>
    </>
  );
}

interface NewMeetValues {
  title: string;
  date: string;
}

function NewMeetForm(props: {
  initialValues: NewMeetValues;
  onSubmit: (values: NewMeetValues) => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ ...props, validationSchema: newMeetSchema });
  useSheetDiscardGuard(form.dirty);
  return (
    <>
      <FormTextField
        form={form}
        name="title"
        label={t('resultsImport.meet.name')}
        autoCapitalize="words"
      />
      <FormDateTimeField form={form} name="date" mode="date" label={t('resultsImport.form.date')} />
      <PrimaryButton label={t('common.save')} icon="check" onPress={form.handleSubmit} />
    </>
  );
}
