import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FormDateTimeField } from '@/components/ui/FormDateTimeField';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Form } from '@/hooks/useForm';
import { useLocale } from '@/hooks/useLocale';
import { formatCalendarDate } from '@/lib/dates';
import { listWeekDates } from '@/lib/schedule/calendar';
import { type EventFormValues, listOccurrenceDates } from '@/lib/schedule/eventForm';

import { capitalizeText } from './capitalizeText';

export function RepeatFields({ form }: { form: Form<EventFormValues> }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { isRepeating, startDate, extraWeekdays } = form.values;

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = extraWeekdays.filter((other) => other !== weekday);
    void form.setFieldValue(
      'extraWeekdays',
      extraWeekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday],
    );
  }

  return (
    <ListCard>
      <SwitchRow
        title={t('schedule.editor.repeat')}
        subtitle={
          isRepeating
            ? t('schedule.eventCount', { count: listOccurrenceDates(form.values).length })
            : undefined
        }
        leading={<IconTile icon="repeat" hue="sprints" />}
        isOn={isRepeating}
        onChange={(isOn) => void form.setFieldValue('isRepeating', isOn)}
      />
      {isRepeating && (
        <View style={styles.fields}>
          <View style={styles.weekdays}>
            {listWeekDates(startDate).map((date, weekday) => (
              <Chip
                key={date}
                label={capitalizeText(formatCalendarDate(date, 'weekday', locale))}
                aria-label={formatCalendarDate(date, 'fullWeekday', locale)}
                icon={date === startDate ? 'lock' : undefined}
                isSelected={date === startDate || extraWeekdays.includes(weekday)}
                onPress={() => date !== startDate && toggleWeekday(weekday)}
              />
            ))}
          </View>
          <FormDateTimeField
            form={form}
            name="repeatUntil"
            mode="date"
            label={t('schedule.editor.repeatUntil')}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8, padding: 14, paddingTop: 8 },
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
