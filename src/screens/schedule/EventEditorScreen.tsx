import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormDateTimeField } from '@/components/ui/FormDateTimeField';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { changeKind, changeStartDate, MAX_EVENT_TEXT_LENGTH } from '@/lib/schedule/eventForm';
import type { ScreenProps } from '@/navigation/types';

import { RepeatFields } from './RepeatFields';
import { SlotFields } from './SlotFields';
import { useEventForm } from './useEventForm';

const KINDS = ['practice', 'meet'] as const;
const SCOPES = ['one', 'following'] as const;

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactElement {
  const { t } = useTranslation();
  const { form, event, followingCount } = useEventForm(route.params);
  const { values } = form;
  const { kind } = values;
  const hasEndDateField = kind === 'meet' || values.endDate !== values.startDate;
  const dateStyle = hasEndDateField ? 'dayAndYear' : 'fullDate';
  const hasFieldErrors = form.submitCount > 0 && !form.isValid;

  return (
    <ScreenLayout
      title={t(`schedule.editor.${kind}.${event ? 'editTitle' : 'newTitle'}`)}
      footer={
        <>
          <InlineError
            message={hasFieldErrors ? t('schedule.editor.checkFields') : form.submitError}
          />
          <PrimaryButton
            label={t('common.save')}
            icon="check"
            isSubmitting={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('schedule.editor.kind')}
        options={KINDS.map((value) => ({ value, label: t(`common.eventKinds.${value}`) }))}
        value={kind}
        onChange={(value) =>
          void form.setValues(event ? { ...values, kind: value } : changeKind(values, value))
        }
      />
      <FormTextField
        form={form}
        name="title"
        label={t(`schedule.editor.${kind}.name`)}
        placeholder={t(`schedule.editor.${kind}.namePlaceholder`)}
        maxLength={MAX_EVENT_TEXT_LENGTH}
      />
      <View style={styles.row}>
        <DateTimeField
          mode="date"
          dateStyle={dateStyle}
          label={t('schedule.editor.startDate')}
          value={values.startDate}
          onChange={(startDate) => void form.setValues(changeStartDate(values, startDate))}
          style={styles.column}
        />
        {hasEndDateField && (
          <FormDateTimeField
            form={form}
            name="endDate"
            mode="date"
            dateStyle={dateStyle}
            label={t('schedule.editor.endDate')}
            style={styles.column}
          />
        )}
      </View>
      <View style={styles.row}>
        <FormDateTimeField
          form={form}
          name="startTime"
          mode="time"
          label={t('schedule.editor.startTime')}
          style={styles.column}
        />
        <FormDateTimeField
          form={form}
          name="endTime"
          mode="time"
          label={t('schedule.editor.endTime')}
          style={styles.column}
        />
      </View>
      <FormTextField
        form={form}
        name="location"
        label={t('schedule.editor.location')}
        placeholder={t('schedule.editor.locationPlaceholder')}
        icon="location"
        autoCapitalize="words"
        maxLength={MAX_EVENT_TEXT_LENGTH}
      />
      {kind === 'meet' && (
        <FormTextField
          form={form}
          name="miles"
          label={t('schedule.editor.miles')}
          hint={t('schedule.editor.milesHint')}
          icon="bus"
          inputMode="decimal"
        />
      )}
      {!event && <RepeatFields form={form} />}
      {followingCount > 0 && (
        <Section
          title={t('schedule.scope.title')}
          caption={t('schedule.eventCount', {
            count: values.scope === 'one' ? 1 : followingCount + 1,
          })}
        >
          <SegmentedControl
            label={t('schedule.scope.title')}
            options={SCOPES.map((value) => ({ value, label: t(`schedule.scope.${value}`) }))}
            value={values.scope}
            onChange={(scope) => void form.setFieldValue('scope', scope)}
          />
        </Section>
      )}
      <SlotFields form={form} event={event} />
      <DiscardGuard hasUnsavedInput={form.dirty && !form.isSubmitting} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  column: { flex: 1 },
});
